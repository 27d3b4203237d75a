import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../../utils/theme';
import Icon from '../../common/Icon';
import IconButton from '../../common/IconButton';
import TagList, { TAG_GAP } from '../../common/TagList';
import Text from '../../common/Text';
import Touchable from '../../common/Touchable';
import CardCaption from '../common/CardCaption';
import Meter from '../common/Meter';
import PhotoPager from '../common/PhotoPager';

const USUAL_TAG_HEIGHT = 26;

/** What a card shows. `tagRows` whole rows of interests fit; the details hold the rest. */
function CardFace({ card, active, tagRows, wasDragged, onDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tagHeight, setTagHeight] = useState(USUAL_TAG_HEIGHT);
  const inCommon = t('matching.card.inCommon', { percent: card.compatibility });
  const report = () =>
    navigation.navigate('Report', {
      userId: card.id,
      displayName: card.displayName,
      fromDiscover: true,
    });

  return (
    <View style={styles.face}>
      <PhotoPager card={card} active={active} wasDragged={wasDragged} style={styles.photos}>
        <CardCaption card={card} />
      </PhotoPager>
      <Touchable
        accessibilityHint={t('matching.card.explain')}
        tabIndex={active ? 0 : -1}
        onPress={() => !wasDragged() && onDetails(card, { scoreFirst: true })}
        style={styles.foot}>
        <View style={styles.scoreRow}>
          <Text variant="strong" color="accent" growth="tight">
            {inCommon}
          </Text>
          <Meter share={card.compatibility / 100} style={styles.meter} />
          <Icon name="chevron-forward" size={18} color="idleIcon" />
        </View>
        {tagRows > 0 && (
          <TagList
            tags={card.interests}
            shared={card.sharedInterests}
            onTagLayout={({ nativeEvent }) => setTagHeight(nativeEvent.layout.height || tagHeight)}
            style={[styles.tags, { maxHeight: tagRows * (tagHeight + TAG_GAP) - TAG_GAP }]}
          />
        )}
      </Touchable>
      <IconButton
        icon="flag-outline"
        size={18}
        color="onAccent"
        label={t('matching.actions.report')}
        tabIndex={active ? 0 : -1}
        onPress={() => !wasDragged() && report()}
        style={styles.report}
      />
    </View>
  );
}

export default memo(CardFace);

const styles = StyleSheet.create({
  face: { flex: 1, overflow: 'hidden', borderRadius: radius.card },
  photos: { flex: 1 },
  report: { position: 'absolute', top: space.sm, right: space.sm, backgroundColor: colors.scrim },
  foot: { gap: 10, paddingHorizontal: space.lg, paddingVertical: space.md },
  scoreRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  meter: { flex: 1 },
  tags: { overflow: 'hidden' },
});
