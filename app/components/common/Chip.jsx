import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { colors, radius, space } from '../../utils/theme';

const PADDING = 22;
const TICK = 16;

/** One choice: a checkbox, unless `role` is 'radio'. */
export default function Chip({ label, selected, role = 'checkbox', style, ...props }) {
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}>
      {selected && <Icon name="checkmark" size={TICK} color="accent" style={styles.tick} />}
      <Text variant="smallLabel" color={selected ? 'accent' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: PADDING,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  // The tick takes its room from the padding, so choosing never moves the other chips.
  selected: {
    paddingHorizontal: PADDING - (TICK + space.xs) / 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
  tick: { width: TICK },
  label: { flexShrink: 1 },
});
