export default {
  title: 'Settings',
  sections: {
    notifications: 'Notifications',
    visibility: 'Visibility',
    safety: 'Safety',
    account: 'Account',
  },
  notifications: {
    matches: 'New matches',
    messages: 'New messages',
    denied:
      'Notifications are turned off for this app. Allow them in your phone’s or browser’s settings.',
  },
  pause: 'Pause my profile',
  pauseHint: 'Hides you from Discover. Your chats go on.',
  blocked: {
    title: 'Blocked people',
    hint: 'See them, or unblock',
    emptyTitle: 'Nobody is blocked',
    emptyMessage: 'You can block someone from their details or your chat with them.',
    since: 'Blocked {{day}}',
    action: 'Unblock',
    confirmTitle: 'Unblock {{name}}?',
    confirmMessage: 'You may see each other in Discover again. An ended match does not come back.',
  },
  pastMatches: {
    title: 'Report a past match',
    hint: 'Up to 14 days after it ended',
    emptyTitle: 'No recent past matches',
    emptyMessage: 'A match that ends stays here for 14 days, so that you can still report it.',
    since: 'Ended {{day}}',
    action: 'Report',
  },
  deletedAccount: 'Deleted account',
  rules: { title: 'Safety rules', hint: 'What everyone here agrees to' },
  signedInAs: 'Signed in as {{address}}',
  signOut: {
    title: 'Sign out?',
    message: 'Your profile stays. Anything not yet sent from this device is discarded.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'You disappear from Discover and your chats end at once. Your profile, photos and messages are wiped within 30 days. This cannot be undone.',
    confirm: 'Delete for good',
    done: 'Your account is being deleted.',
  },
  sanction: {
    suspended: {
      title: 'Your account is suspended',
      message: 'A moderator found that you broke the safety rules. You can return on {{until}}.',
    },
    banned: {
      title: 'Your account is banned',
      message: 'A moderator found that you broke the safety rules. The ban has no end date.',
    },
  },
};
