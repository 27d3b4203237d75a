import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '../../utils/theme';

/**
 * A page clear of the system bars, with a fixed `header` and a `footer` that rides the keyboard.
 * With `scroll` the content scrolls inside a gutter; without, it fills the room edge to edge.
 */
export default function Screen({ header, footer, scroll, style, contentStyle, children }) {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = aboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: bottom }, style]}>
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + space.xxl}
          keyboardShouldPersistTaps="handled"
          // A page of text alone must scroll by keyboard too.
          tabIndex={0}
          style={styles.fill}
          contentContainerStyle={[styles.scrolled, contentStyle]}>
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            style={[styles.footer, style]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  scrolled: { flexGrow: 1, padding: space.xl, gap: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingTop: space.md,
    paddingBottom: space.lg,
    backgroundColor: colors.page,
  },
});
