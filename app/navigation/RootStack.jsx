import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import MemberTabs from './MemberTabs';
import { memberScreens, memberWatchers } from './features';
import { underageScreens, visitorScreens } from '../components/auth/routes';
import { screens as moderatorScreens } from '../components/moderation/routes';
import { newcomerScreens } from '../components/onboarding/routes';
import { sanctionedScreens } from '../components/settings/routes';
import { isSanctioned, useSession } from '../stores/session';
import { colors } from '../utils/theme';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const SCREENS = {
  underage: underageScreens,
  visitor: visitorScreens,
  sanctioned: sanctionedScreens,
  moderator: moderatorScreens,
  newcomer: newcomerScreens,
  member: [{ name: 'Tabs', component: MemberTabs }, ...memberScreens],
};

function stageOf({ underage, user }) {
  if (underage) return 'underage';
  if (!user) return 'visitor';
  if (isSanctioned(user)) return 'sanctioned';
  if (user.onboarded) return 'member';
  return user.role === 'moderator' ? 'moderator' : 'newcomer';
}

/** A stage opens on its first screen, except that onboarding hands over to age verification. */
function useOpeningScreen(stage) {
  const [opening, setOpening] = useState({ stage });
  if (opening.stage !== stage) {
    const justOnboarded = opening.stage === 'newcomer' && stage === 'member';
    setOpening({ stage, screen: justOnboarded ? 'Verification' : undefined });
  }
  return opening.screen;
}

export default function RootStack() {
  const stage = useSession(stageOf);
  const openingScreen = useOpeningScreen(stage);
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator initialRouteName={openingScreen} screenOptions={{ headerShown: false }}>
        {SCREENS[stage].map((screen) => (
          <Stack.Screen key={screen.name} navigationKey={stage} {...screen} />
        ))}
      </Stack.Navigator>
      {stage === 'member' && memberWatchers.map((Watcher, position) => <Watcher key={position} />)}
    </NavigationContainer>
  );
}
