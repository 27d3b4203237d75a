import { useIsFocused } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, shadows, sizes, space } from '../../../utils/theme';
import Toast from '../../common/Toast';

/**
 * A screen that is a white card over a dark blur. `children` scroll; `corner` floats at the top
 * and `footer` is pinned.
 */
export default function Overlay({ label, onClose, corner, footer, children }) {
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const margins = { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg };
  const overlay = (
    <View style={[styles.centre, margins]} onAccessibilityEscape={onClose}>
      <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
      <View style={styles.card}>
        {corner && <View style={styles.corner}>{corner}</View>}
        <ScrollView tabIndex={0}>{children}</ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <Toast />
    </View>
  );
  if (Platform.OS !== 'web') return overlay;
  // In a browser only a Modal keeps the keyboard's focus inside and closes on Escape.
  return (
    <Modal transparent visible={focused} aria-label={label} onRequestClose={onClose}>
      {overlay}
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column - 2 * space.lg,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  corner: { position: 'absolute', zIndex: 1, top: space.sm, right: space.sm },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.md },
});
