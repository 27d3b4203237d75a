import CityPickerScreen from './CityPickerScreen';
import OnboardingScreen from './OnboardingScreen';

export const screens = [{ name: 'CityPicker', component: CityPickerScreen }];

export const newcomerScreens = [{ name: 'Onboarding', component: OnboardingScreen }, ...screens];
