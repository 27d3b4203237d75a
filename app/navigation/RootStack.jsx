import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import MemberTabs from './MemberTabs';
import { memberScreens, memberWatchers } from './features';
import { visitorScreens } from '../components/auth/routes';
import { useSession } from '../stores/session';
import { colors } from '../utils/theme';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const SCREENS = {
  visitor: visitorScreens,
  member: [{ name: 'Tabs', component: MemberTabs }, ...memberScreens],
};

const stageOf = ({ user }) => (user?.onboarded ? 'member' : 'visitor');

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
