export default {
  tab: 'Chats',
  title: 'Matches & chats',
  matched: 'Matched · {{percent}}% in common',
  sample: 'Sample',
  none: 'No matches yet',
  noneHint: 'When someone you like likes you back, you’ll find them here.',
  browse: 'Discover people',
  offline: 'Your matches aren’t saved here yet',
  offlineHint: 'They’ll load as soon as you’re back online.',
};
