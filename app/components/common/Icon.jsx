import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../../utils/theme';

/** A decorative Ionicon; `color` is a key of the theme's `colors`. */
export default function Icon({ size = 22, color = 'text', ...props }) {
  return <Ionicons aria-hidden size={size} color={colors[color]} {...props} />;
}
