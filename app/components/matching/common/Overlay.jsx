import { useIsFocused } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, shadows, sizes, space } from '../../../utils/theme';
import { focusedPage } from '../../common/BlurrablePage';
import Dialog from '../../common/Dialog';

/**
 * A screen that is a white card over a dark blur. `children` scroll; `corner` floats at the top
 * and `footer` is pinned.
 */
export default function Overlay({ label, onClose, corner, footer, children }) {
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const margins = { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg };
  // In a browser only a Modal keeps the keyboard's focus inside and closes on Escape.
  const inBrowser = Platform.OS === 'web';
  if (inBrowser && !focused) return null;

  return (
    <Dialog label={label} presented={!inBrowser} onClose={onClose}>
      <View style={[styles.centre, margins]} onAccessibilityEscape={onClose}>
        <BlurView
          tint="dark"
          intensity={40}
          blurTarget={focusedPage}
          blurMethod="dimezisBlurViewSdk31Plus"
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.card}>
          {corner && <View style={styles.corner}>{corner}</View>}
          <ScrollView tabIndex={0}>{children}</ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </View>
    </Dialog>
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
