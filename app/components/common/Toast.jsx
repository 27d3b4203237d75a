import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Text from './Text';
import { useModals } from '../../stores/modals';
import { useToast } from '../../stores/toast';
import { colors, radius, shadows, sizes, space } from '../../utils/theme';

/** Shows what `showToast` was given. A modal covers the app's own Toast, so it mounts another with its `modalId`. */
export default function Toast({ modalId }) {
  const { top } = useSafeAreaInsets();
  const onTop = useModals(({ open }) => open.at(-1) === modalId);
  const text = useToast((toast) => (onTop ? toast.text : null));

  // It keeps clear of a screen's header, and of a tall sheet's title.
  const gap = modalId ? space.xs : sizes.header + space.sm;

  return (
    <View role="status" style={[styles.slot, { top: top + gap }]}>
      {text && (
        <View style={styles.toast}>
          <Text variant="smallLabel" growth="headline" color="onAccent" centered>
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
