import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

import TabBar from './TabBar';
import { memberTabs } from './features';

const Tabs = createBottomTabNavigator();

export default function MemberTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(page) => <TabPage {...page} />}
      tabBar={(bar) => <TabBar {...bar} />}>
      {memberTabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

// A browser only stacks the other tabs behind this one, where the keyboard would still reach them.
function TabPage({ route, children }) {
  const chosen = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  const hidden = !chosen && Platform.OS === 'web';
  return <View style={[styles.page, hidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
