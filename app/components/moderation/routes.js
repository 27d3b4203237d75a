import CaseScreen from './CaseScreen';
import ConsoleScreen from './ConsoleScreen';

export const screens = [
  { name: 'Moderation', component: ConsoleScreen },
  { name: 'Case', component: CaseScreen },
];
