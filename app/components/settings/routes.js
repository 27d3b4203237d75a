import BlockedScreen from './BlockedScreen';
import PastMatchesScreen from './PastMatchesScreen';
import SafetyRulesScreen from './SafetyRulesScreen';
import SanctionScreen from './SanctionScreen';
import SettingsScreen from './SettingsScreen';

export const screens = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Blocked', component: BlockedScreen },
  { name: 'PastMatches', component: PastMatchesScreen },
  { name: 'SafetyRules', component: SafetyRulesScreen },
];

export const sanctionedScreens = [{ name: 'Sanction', component: SanctionScreen }];
