import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { colors, radius, sizes, space } from '../../utils/theme';

/** A quiet indigo note. `children` is its text; `actionLabel` and `onAction` add a button. */
export default function HintBox({
  icon = 'information-circle-outline',
  actionLabel,
  onAction,
  style,
  children,
}) {
  return (
    <View style={[styles.box, style]}>
      <Icon name={icon} size={20} color="accent" />
      <Text variant="small" color="onBanner" style={styles.text}>
        {children}
      </Text>
      {actionLabel && (
        <Touchable label={actionLabel} onPress={onAction} style={styles.action}>
          <Text variant="smallLabel" color="accent" centered>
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
  action: { maxWidth: '40%', justifyContent: 'center' },
});
