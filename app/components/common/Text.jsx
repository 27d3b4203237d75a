import { Text as NativeText } from 'react-native';

import { colors, type } from '../../utils/theme';

/** `variant` is a key of the theme's `type`, and `color` one of its `colors`. */
export default function Text({ variant = 'body', color = 'text', centered, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[type[variant], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
