import { StyleSheet, View } from 'react-native';

import Text from './Text';
import Touchable from './Touchable';
import useStacked from './useStacked';
import { colors, radius, shadows, space } from '../../utils/theme';

/** One of a few `options`, `[{value, label}]`. `label` names the whole for a screen reader. */
export default function Segmented({ label, options, value, onChange }) {
  const stacked = useStacked();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !stacked && styles.row]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !stacked && styles.share, chosen && styles.chosen]}>
            <Text variant="smallLabel" color={chosen ? 'accent' : 'muted'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: 58,
    padding: space.xs,
    borderRadius: radius.control + space.xs,
    backgroundColor: colors.track,
  },
  row: { flexDirection: 'row' },
  share: { flex: 1 },
  segment: { justifyContent: 'center', padding: space.xs, borderRadius: radius.control },
  chosen: { backgroundColor: colors.surface, ...shadows.card },
});
