import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { swipe } from '../../caching/swipeQueue';
import { colors, radius, shadows, space } from '../../utils/theme';
import IconButton from '../common/IconButton';
import Photo from '../common/Photo';
import Tag from '../common/Tag';
import TagList from '../common/TagList';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { factsOf } from '../common/cardWords';

const TAGS_SHOWN = 3;

export default function AdmirerRow({ card, onDetails }) {
  const { t } = useTranslation();
  const name = card.displayName;
  const tags = [...new Set([...card.sharedInterests, ...card.interests])].slice(0, TAGS_SHOWN);

  return (
    <View style={styles.card}>
      <Touchable onPress={() => onDetails(card)} style={styles.line}>
        <Photo storageKey={card.photos[0]} compact style={styles.photo} />
        <View style={styles.fill}>
          <Text variant="subheading" numberOfLines={2}>
            {name}, {card.age}
          </Text>
          <Text variant="smallLabel" color="accent">
            {t('matching.card.inCommon', { percent: card.compatibility })}
          </Text>
          <Text variant="small" color="muted">
            {factsOf(card).join(' · ')}
          </Text>
          {card.isSample && (
            <Tag tone="lavender" label={t('matching.card.sample')} style={styles.sample} />
          )}
        </View>
      </Touchable>
      <View style={styles.line}>
        <TagList
          tags={tags}
          shared={card.sharedInterests.slice(0, TAGS_SHOWN)}
          style={styles.fill}
        />
        <IconButton
          icon="close"
          label={t('vip.likes.pass', { name })}
          onPress={() => swipe(card, 'pass')}
          style={styles.pass}
        />
        <IconButton
          icon="heart"
          color="onAccent"
          label={t('vip.likes.likeBack', { name })}
          onPress={() => swipe(card, 'like')}
          style={styles.like}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  photo: { width: 69, height: 69, borderRadius: radius.control },
  fill: { flex: 1 },
  sample: { alignSelf: 'flex-start', marginTop: space.xs },
  pass: { backgroundColor: colors.track },
  like: { backgroundColor: colors.accent },
});
