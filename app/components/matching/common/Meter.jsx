import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../../utils/theme';

/** A bar filled to `share`, from 0 to 1. It only pictures the words beside it. */
export default function Meter({ share, style }) {
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${Math.round(share * 100)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accentWash },
  fill: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.accent },
});
