import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import MemberTabs from './MemberTabs';
import { memberScreens, memberWatchers } from './features';
import { elsewhereScreens, underageScreens, visitorScreens } from '../components/auth/routes';
import BlurrablePage from '../components/common/BlurrablePage';
import { screens as moderatorScreens } from '../components/moderation/routes';
import { newcomerScreens } from '../components/onboarding/routes';
import { sanctionedScreens } from '../components/settings/routes';
import { isSanctioned, useSession } from '../stores/session';
import { colors } from '../utils/theme';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const SCREENS = {
  elsewhere: elsewhereScreens,
  underage: underageScreens,
  visitor: visitorScreens,
  sanctioned: sanctionedScreens,
  moderator: moderatorScreens,
  newcomer: newcomerScreens,
  member: [{ name: 'Tabs', component: MemberTabs }, ...memberScreens],
};

function stageOf({ elsewhere, underage, user }) {
  if (elsewhere) return 'elsewhere';
  if (underage) return 'underage';
  if (!user) return 'visitor';
  if (isSanctioned(user)) return 'sanctioned';
  if (user.onboarded) return 'member';
  return user.role === 'moderator' ? 'moderator' : 'newcomer';
}

/** A stage opens on its first screen, which straight after onboarding is age verification. */
function useScreensOf(stage) {
  const [visit, setVisit] = useState({ stage, cameFrom: null });
  if (visit.stage !== stage) setVisit({ stage, cameFrom: visit.stage });
  const screens = SCREENS[stage];
  if (visit.cameFrom !== 'newcomer') return screens;
  // The navigator reads `initialRouteName` only once, so the order has to say it.
  const opens = ({ name }) => name === 'Verification';
  return [...screens.filter(opens), ...screens.filter((screen) => !opens(screen))];
}

const layOutScreen = ({ options, children }) =>
  options.presentation === 'transparentModal' ? (
    children
  ) : (
    <BlurrablePage>{children}</BlurrablePage>
  );

export default function RootStack() {
  const stage = useSession(stageOf);
  const screens = useScreensOf(stage);
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={layOutScreen}>
        {screens.map((screen) => (
          <Stack.Screen key={screen.name} navigationKey={stage} {...screen} />
        ))}
      </Stack.Navigator>
      {stage === 'member' && memberWatchers.map((Watcher, position) => <Watcher key={position} />)}
    </NavigationContainer>
  );
}
