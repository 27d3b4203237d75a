import * as chat from '../components/chat/routes';
import * as matching from '../components/matching/routes';
import * as moderation from '../components/moderation/routes';
import * as onboarding from '../components/onboarding/routes';
import * as profile from '../components/profile/routes';
import * as safety from '../components/safety/routes';
import * as settings from '../components/settings/routes';
import * as vip from '../components/vip/routes';

// In the order of their tabs.
const FEATURES = [matching, vip, chat, profile, onboarding, safety, settings, moderation];

const gather = (part) => FEATURES.flatMap((feature) => feature[part] ?? []);

export const memberScreens = gather('screens');

export const memberTabs = gather('tabs');

export const memberWatchers = gather('watchers');
