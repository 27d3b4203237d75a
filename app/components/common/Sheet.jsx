import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Dialog from './Dialog';
import IconButton from './IconButton';
import Text from './Text';
import { colors, radius, sizes, space } from '../../utils/theme';

/**
 * A panel at the foot of the screen, with scrolling `children` and a pinned `footer`.
 * A sheet opened from another is rendered among its children, as iOS requires.
 */
export default function Sheet({ visible = true, title, subtitle, onClose, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  if (!visible) return null;

  return (
    <Dialog label={title} animationType={reducedMotion ? 'none' : 'fade'} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xxl }]}>
        <View style={[styles.panel, { paddingBottom: insets.bottom + space.lg }]}>
          <View style={styles.head}>
            <View style={styles.titles}>
              <Text role="heading" variant="subheading" growth="tight">
                {title}
              </Text>
              {subtitle && (
                <Text variant="small" color="muted" growth="tight">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
        <Pressable aria-hidden tabIndex={-1} style={styles.outside} onPress={onClose} />
      </KeyboardAvoidingView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  outside: { position: 'absolute', inset: 0 },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: space.xl,
    paddingRight: space.sm,
  },
  titles: { flex: 1, gap: space.xs, paddingTop: 10 },
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.md },
});
