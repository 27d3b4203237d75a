import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { KaushanScript_400Regular } from '@expo-google-fonts/kaushan-script/400Regular';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { keepMemberCurrent, refreshMe } from './caching/me';
import { persistOptions, queryClient } from './caching/queryClient';
import RetryBanner from './components/common/RetryBanner';
import Splash from './components/common/Splash';
import Toast from './components/common/Toast';
import RootStack from './navigation/RootStack';
import { restoreSession, useSession } from './stores/session';
import i18n from './utils/i18n';
import { colors, sizes } from './utils/theme';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  ...Ionicons.font,
};

export default function App() {
  return (
    <GestureHandlerRootView style={styles.window}>
      <View style={styles.column}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <I18nextProvider i18n={i18n}>
              <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
                <Launch />
              </PersistQueryClientProvider>
            </I18nextProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

function Launch() {
  // Apart from the rest, so that the splash can show the wordmark while they load.
  const [wordmarkLoaded, wordmarkError] = useFonts({ KaushanScript_400Regular });
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const fontsSettled = (wordmarkLoaded || wordmarkError) && (fontsLoaded || fontError);
  const cacheRestored = !useIsRestoring();
  const sessionRestored = useSession((session) => session.restored);
  const signedIn = useSession((session) => session.token !== null);
  const ready = Boolean(fontsSettled) && cacheRestored && sessionRestored;

  useEffect(() => {
    restoreSession();
  }, []);
  useEffect(() => (ready && signedIn ? keepMemberCurrent() : undefined), [ready, signedIn]);

  if (!ready) return <Splash showWordmark={wordmarkLoaded} />;
  return (
    <>
      <StatusBar style="dark" />
      {signedIn && <RetryBanner onRetry={refreshMe} />}
      {/* Measured again here, so screens under the banner leave no room for the status bar. */}
      <SafeAreaProvider>
        <RootStack />
        <Toast />
      </SafeAreaProvider>
    </>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.accentStrip },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, overflow: 'hidden' },
});
