import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import useStacked from './useStacked';
import { colors, radius, sizes, space } from '../../utils/theme';

/**
 * A quiet indigo note. `children` is its text; `actionLabel` and `onAction` add a button.
 * A `pinned` one does not scroll away, so large text enlarges it less.
 */
export default function HintBox({
  icon = 'information-circle-outline',
  actionLabel,
  onAction,
  pinned,
  style,
  children,
}) {
  const stacked = useStacked() && !pinned;
  const growth = pinned ? 'tight' : 'full';
  return (
    <View style={[styles.box, stacked && styles.stacked, style]}>
      <Icon name={icon} size={20} color="accent" />
      <Text variant="small" color="onBanner" growth={growth} style={styles.text}>
        {children}
      </Text>
      {actionLabel && (
        <Touchable
          label={actionLabel}
          onPress={onAction}
          style={[styles.action, stacked ? styles.below : styles.beside]}>
          <Text variant="smallLabel" color="accent" growth={growth} centered>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentStrip,
  },
  text: { flex: 1, paddingVertical: 10 },
  stacked: { flexWrap: 'wrap', rowGap: 0 },
  action: { justifyContent: 'center' },
  beside: { maxWidth: '40%' },
  below: { width: '100%' },
});
