import WelcomeScreen from './WelcomeScreen';

export const visitorScreens = [{ name: 'Welcome', component: WelcomeScreen }];
