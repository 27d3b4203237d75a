import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { swipe } from '../../caching/swipeQueue';
import { colors, radius, shadows, sizes, space } from '../../utils/theme';
import Button from '../common/Button';
import Photo from '../common/Photo';
import Tag from '../common/Tag';
import TagList from '../common/TagList';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { factsOf } from '../common/cardWords';
import useStacked from '../common/useStacked';

const TAGS_SHOWN = 3;

export default function AdmirerRow({ card, onDetails }) {
  const { t } = useTranslation();
  const stacked = useStacked();
  const name = card.displayName;
  const tags = [...new Set([...card.sharedInterests, ...card.interests])].slice(0, TAGS_SHOWN);
  const line = stacked ? styles.stack : styles.line;
  const choice = (action) => ({
    label: t(`vip.likes.${action}`),
    'aria-label': `${t(`vip.likes.${action}`)}: ${name}`,
    onPress: () => swipe(card, action),
    style: styles.choice,
  });

  return (
    <View style={styles.card}>
      <Touchable onPress={() => onDetails(card)} style={line}>
        <Photo storageKey={card.photos[0]} compact style={styles.photo} />
        <View style={!stacked && styles.fill}>
          <Text variant="subheading" growth="headline" numberOfLines={2}>
            {t('common.nameAndAge', card)}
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
      <TagList tags={tags} shared={card.sharedInterests.slice(0, TAGS_SHOWN)} />
      <View style={line}>
        <Button variant="secondary" {...choice('pass')} />
        <Button icon="heart" {...choice('like')} />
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
  stack: { gap: space.md },
  photo: { width: 69, height: 69, borderRadius: radius.control },
  fill: { flex: 1 },
  sample: { alignSelf: 'flex-start', marginTop: space.xs },
  choice: { flexGrow: 1, flexShrink: 1, minHeight: sizes.target },
});
