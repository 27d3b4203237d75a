import AddressScreen from './AddressScreen';
import CodeScreen from './CodeScreen';
import ElsewhereScreen from './ElsewhereScreen';
import UnderageScreen from './UnderageScreen';
import WelcomeScreen from './WelcomeScreen';

export const visitorScreens = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'Address', component: AddressScreen },
  { name: 'Code', component: CodeScreen },
];

export const elsewhereScreens = [{ name: 'Elsewhere', component: ElsewhereScreen }];

export const underageScreens = [{ name: 'Underage', component: UnderageScreen }];
