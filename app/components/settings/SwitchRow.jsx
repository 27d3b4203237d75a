import { StyleSheet, View } from 'react-native';

import { colors, panelRow, radius } from '../../utils/theme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** The whole row is the switch, since the system's own is under 44 points high. */
export default function SwitchRow({ label, hint, on, onChange }) {
  return (
    <Touchable role="switch" aria-checked={on} onPress={() => onChange(!on)} style={panelRow}>
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, on && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.surface },
});
