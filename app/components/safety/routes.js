import NoticeWatcher from './NoticeWatcher';
import ReportScreen from './ReportScreen';
import VerificationScreen from './VerificationScreen';

export const screens = [
  { name: 'Verification', component: VerificationScreen },
  {
    name: 'Report',
    component: ReportScreen,
    options: { presentation: 'transparentModal', animation: 'none' },
  },
];

export const watchers = [NoticeWatcher];
