export default {
  verification: {
    header: 'Age verification',
    none: {
      title: 'Verify your *age*',
      lead: 'Take a live selfie. You can browse now, and chat once a moderator has approved it.',
    },
    pending: {
      title: 'Your selfie is *in review*',
      lead: 'You can browse and match meanwhile. Chat opens as soon as a moderator approves it.',
    },
    approved: {
      title: 'You’re *verified*',
      lead: 'Your profile has the badge, and you can chat with verified matches.',
    },
    rejected: {
      title: 'Let’s try another *selfie*',
      lead: 'A moderator could not approve the last one. Face the camera in good light, with nothing covering your face.',
    },
    privacy: 'Only moderators see your selfie, and it is deleted once reviewed.',
    preview: 'Your selfie',
    take: 'Take a selfie',
    retake: 'Take another',
    send: 'Send for review',
    later: 'Browse first',
    browse: 'Start browsing',
    done: 'Done',
  },
  report: {
    title: 'Report {{name}}',
    subtitle: 'They won’t learn who reported them.',
    note: 'What happened? (optional)',
    noteCount: '{{count}} of {{max}} characters',
    send: 'Send report',
    sent: 'Report sent. A moderator will review it.',
  },
  block: {
    title: 'Block {{name}} too?',
    message: 'You won’t see each other again, and any chat between you ends. They are not told.',
    confirm: 'Block',
    cancel: 'Not now',
    done: '{{name}} is blocked.',
  },
  notices: {
    warning: {
      title: 'A warning from our moderators',
      message: 'You broke the safety rules. If it happens again, you may be suspended or banned.',
    },
    photo_removed: {
      title: 'A photo was removed',
      message: 'A moderator removed one of your photos. You can add another in your profile.',
    },
    verification_rejected: {
      title: 'Your selfie was not approved',
      message: 'You can keep browsing. To chat, send another selfie.',
    },
    acknowledge: 'I understand',
    retake: 'Try another selfie',
  },
};
