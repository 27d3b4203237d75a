import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Text from './Text';
import { addToastHost, useToast } from '../../stores/toast';
import { colors, radius, shadows, sizes, space } from '../../utils/theme';

/** Shows what `showToast` was given. A modal covers the app's own Toast, so it mounts another. */
export default function Toast() {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const text = useToast((toast) => (toast.hosts.at(-1) === id ? toast.text : null));
  useEffect(() => addToastHost(id), [id]);

  return (
    <View role="status" style={[styles.slot, { top: top + sizes.header + space.sm }]}>
      {text && (
        <View style={styles.toast}>
          <Text variant="smallLabel" color="onAccent" centered>
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    zIndex: 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: sizes.column - 2 * space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
});
