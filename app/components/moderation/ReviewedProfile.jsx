import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../../utils/theme';
import Photo from '../common/Photo';
import Section from '../common/Section';
import Tag from '../common/Tag';
import Text from '../common/Text';

/** A `profile` and its photos. `subject`, `{storageKey, label}`, is the picture to judge beside them. */
export default function ReviewedProfile({ title, profile, subject }) {
  const { t } = useTranslation();
  const keys = profile?.photos ?? [];
  const photos = keys
    .map((storageKey, index) => ({
      storageKey,
      label: t('profileForm.photos.position', { position: index + 1, count: keys.length }),
    }))
    .filter(({ storageKey }) => storageKey !== subject?.storageKey);
  const pictures = subject ? [subject, ...photos] : photos;

  return (
    <Section title={title}>
      <Text variant="heading">
        {profile ? t('common.nameAndAge', profile) : t('moderation.wiped')}
      </Text>
      {Boolean(profile?.bio) && <Text>{profile.bio}</Text>}
      <View style={styles.grid}>
        {pictures.map((picture) => (
          <View
            key={picture.storageKey}
            style={subject && photos.length === 0 ? styles.whole : styles.half}>
            <Photo {...picture} fit="contain" style={styles.photo} />
            {picture === subject && (
              <Tag aria-hidden tone="solid" label={subject.label} style={styles.tag} />
            )}
          </View>
        ))}
      </View>
      {keys.length === 0 && <Text color="muted">{t('moderation.noPhotos')}</Text>}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  half: { width: '49%' },
  whole: { width: '100%' },
  photo: { aspectRatio: 0.75, borderRadius: radius.control },
  tag: { position: 'absolute', top: space.sm, left: space.sm },
});
