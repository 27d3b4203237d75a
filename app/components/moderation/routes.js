import CaseScreen from './CaseScreen';
import ConsoleScreen from './ConsoleScreen';
import SanctionsScreen from './SanctionsScreen';

export const screens = [
  { name: 'Moderation', component: ConsoleScreen },
  { name: 'Case', component: CaseScreen },
  { name: 'SanctionList', component: SanctionsScreen },
];
