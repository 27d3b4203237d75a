import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { colors, radius, space } from '../../utils/theme';

const TONES = {
  plain: { ground: 'tag', ink: 'text' },
  accent: { ground: 'accentWash', ink: 'accent' },
  solid: { ground: 'accent', ink: 'onAccent' },
  lavender: { ground: 'lavender', ink: 'text' },
  gold: { ground: 'goldWash', ink: 'gold' },
};

/** A label that cannot be pressed. */
export default function Tag({ label, tone = 'plain', icon, style, ...props }) {
  const { ground, ink } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[ground] }, style]} {...props}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="caption" growth="headline" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
