import * as chat from '../components/chat/routes';
import * as matching from '../components/matching/routes';
import * as onboarding from '../components/onboarding/routes';
import * as vip from '../components/vip/routes';

// In the order of their tabs.
const FEATURES = [matching, vip, chat, onboarding];

const gather = (part) => FEATURES.flatMap((feature) => feature[part] ?? []);

export const memberScreens = gather('screens');

export const memberTabs = gather('tabs');

export const memberWatchers = gather('watchers');
