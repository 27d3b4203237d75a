import { ActivityIndicator, StyleSheet } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { colors, radius, sizes, space } from '../../utils/theme';

const INK = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onAccent',
  plain: 'accent',
  warning: 'danger',
};

/** `variant` is primary, secondary, danger, plain or warning. While `busy` it spins and ignores presses. */
export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  style,
  ...props
}) {
  const ink = INK[variant];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...props}>
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="strong" growth="headline" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.track },
  danger: { backgroundColor: colors.danger },
  plain: { minHeight: sizes.target },
});
