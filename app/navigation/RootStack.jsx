import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import MemberTabs from './MemberTabs';
import { memberScreens, memberWatchers } from './features';
import { underageScreens, visitorScreens } from '../components/auth/routes';
import { newcomerScreens } from '../components/onboarding/routes';
import { useSession } from '../stores/session';
import { colors } from '../utils/theme';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const SCREENS = {
  underage: underageScreens,
  visitor: visitorScreens,
  newcomer: newcomerScreens,
  member: [{ name: 'Tabs', component: MemberTabs }, ...memberScreens],
};

function stageOf({ underage, user }) {
  if (underage) return 'underage';
  if (!user) return 'visitor';
  return user.onboarded ? 'member' : 'newcomer';
}

export default function RootStack() {
  const stage = useSession(stageOf);
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SCREENS[stage].map((screen) => (
          <Stack.Screen key={screen.name} navigationKey={stage} {...screen} />
        ))}
      </Stack.Navigator>
      {stage === 'member' && memberWatchers.map((Watcher, position) => <Watcher key={position} />)}
    </NavigationContainer>
  );
}
