import { Pressable, StyleSheet } from 'react-native';

import { opacity, sizes } from '../../utils/theme';

/** The base of every control: a role, a thumb-sized target, and pressed and disabled looks. */
export default function Touchable({ role = 'button', label, disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
