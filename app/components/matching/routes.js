import DiscoverScreen from './DiscoverScreen';
import SwipeWatcher from './deck/SwipeWatcher';
import MemberDetailsScreen from './details/MemberDetailsScreen';
import PositionWatcher from './location/PositionWatcher';
import MatchScreen from './match/MatchScreen';
import MatchWatcher from './match/MatchWatcher';

const OVERLAY = { presentation: 'transparentModal', animation: 'fade' };

export const screens = [
  { name: 'MemberDetails', component: MemberDetailsScreen, options: OVERLAY },
  { name: 'Match', component: MatchScreen, options: OVERLAY },
];

export const tabs = [
  { name: 'Discover', component: DiscoverScreen, icon: 'compass', labelKey: 'matching.tab' },
];

export const watchers = [SwipeWatcher, MatchWatcher, PositionWatcher];
