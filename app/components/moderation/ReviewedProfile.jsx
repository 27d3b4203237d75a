import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import TakeDown from './TakeDown';
import { radius, space } from '../../utils/theme';
import Photo from '../common/Photo';
import Section from '../common/Section';
import Tag from '../common/Tag';
import Text from '../common/Text';

/**
 * A `profile` and its photos. `subject`, `{storageKey, label}`, is the picture to judge, above them.
 * With a `report`, each photo can be taken down.
 */
export default function ReviewedProfile({ title, profile, subject, report }) {
  const { t } = useTranslation();
  const keys = profile?.photos ?? [];
  const photos = keys
    .map((storageKey, index) => ({
      storageKey,
      label: t('profileForm.photos.position', { position: index + 1, count: keys.length }),
    }))
    .filter(({ storageKey }) => storageKey !== subject?.storageKey);

  return (
    <Section title={title}>
      <Text variant="heading">
        {profile ? t('common.nameAndAge', profile) : t('moderation.wiped')}
      </Text>
      {Boolean(profile?.bio) && <Text>{profile.bio}</Text>}
      {subject && (
        <>
          <Tag aria-hidden tone="solid" label={subject.label} style={styles.tag} />
          <Photo {...subject} fit="contain" style={styles.subject} />
        </>
      )}
      {subject && photos.length > 0 && (
        <Text variant="smallLabel" color="muted">
          {t('moderation.toCompare')}
        </Text>
      )}
      <View style={styles.grid}>
        {photos.map((photo) => (
          <View key={photo.storageKey} style={styles.half}>
            <Photo {...photo} fit="contain" style={styles.photo} />
            {report && <TakeDown report={report} photo={photo} />}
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
  half: { width: '49%', gap: space.xs },
  subject: { aspectRatio: 1, borderRadius: radius.control },
  photo: { aspectRatio: 0.75, borderRadius: radius.control },
  tag: { alignSelf: 'flex-start' },
});
