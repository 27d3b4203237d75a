import { Text as NativeText, StyleSheet } from 'react-native';

import { enlarged } from '../../device/textSize';
import { colors, textGrowth, type } from '../../utils/theme';

const HEADLINE_SIZE = 20;

/** `variant` is a key of the theme's `type`, `color` of its `colors` and `growth` of `textGrowth`. */
export default function Text({
  variant = 'body',
  color = 'text',
  growth = type[variant].fontSize >= HEADLINE_SIZE ? 'headline' : 'full',
  centered,
  style,
  ...props
}) {
  const look = [styles.text, type[variant], { color: colors[color] }, centered && styles.centered];
  const limit = textGrowth[growth];
  return (
    <NativeText maxFontSizeMultiplier={limit} style={enlarged([look, style], limit)} {...props} />
  );
}

const styles = StyleSheet.create({
  // What a phone does unasked. A browser would squeeze a text, or let a long word out of its box.
  text: { flexShrink: 0, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
