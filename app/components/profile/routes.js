import OwnProfileScreen from './OwnProfileScreen';
import ProfileEditorScreen from './ProfileEditorScreen';

export const screens = [{ name: 'ProfileEditor', component: ProfileEditorScreen }];

export const tabs = [
  { name: 'Profile', component: OwnProfileScreen, icon: 'person', labelKey: 'profile.tab' },
];
