import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import Wordmark from './Wordmark';
import { gradients } from '../../utils/theme';

/** Covers the start. The wordmark waits for its font. */
export default function Splash({ showWordmark }) {
  return (
    <LinearGradient colors={gradients.splash} style={styles.splash}>
      {showWordmark && <Wordmark size={36} color="onAccent" />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
