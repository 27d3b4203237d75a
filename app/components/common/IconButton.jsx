import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';
import { radius } from '../../utils/theme';

/** `label` is what a screen reader says; `size` is the icon's. */
export default function IconButton({ icon, size = 24, color, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
