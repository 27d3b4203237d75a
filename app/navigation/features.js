import * as chat from '../components/chat/routes';
import * as matching from '../components/matching/routes';

// In the order of their tabs.
const FEATURES = [matching, chat];

const gather = (part) => FEATURES.flatMap((feature) => feature[part] ?? []);

export const memberScreens = gather('screens');

export const memberTabs = gather('tabs');

export const memberWatchers = gather('watchers');
