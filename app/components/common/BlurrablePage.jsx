import { useFocusEffect } from '@react-navigation/native';
import { BlurTargetView } from 'expo-blur';
import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';

/** The ref of the page that last had the focus, which is the one beneath any overlay. */
export const focusedPage = { current: null };

/** Wraps each full screen, since Android blurs only a BlurTargetView that the blur is not inside. */
export default function BlurrablePage({ children }) {
  const ref = useRef(null);
  useFocusEffect(
    useCallback(() => {
      focusedPage.current = ref.current;
    }, [])
  );
  return (
    <BlurTargetView ref={ref} style={styles.page}>
      {children}
    </BlurTargetView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
