import LikesScreen from './LikesScreen';
import PaywallScreen from './PaywallScreen';
import VipWatcher from './VipWatcher';
import { useLikes } from '../../caching/likes';

const useBadge = () => useLikes().count;

export const screens = [{ name: 'Paywall', component: PaywallScreen }];

export const tabs = [
  { name: 'Likes', component: LikesScreen, icon: 'heart', labelKey: 'vip.likes.tab', useBadge },
];

export const watchers = [VipWatcher];
