export default {
  adults: { title: 'Adults only', text: 'You are 18 or older, and so is everyone in your photos.' },
  honest: { title: 'Be yourself', text: 'Use your own photos and your real age.' },
  respect: {
    title: 'Be respectful',
    text: 'No harassment, hate or explicit content. No means no.',
  },
  money: {
    title: 'Keep money out of it',
    text: 'Never ask for it or send it, however good the story.',
  },
  meeting: {
    title: 'Meet with care',
    text: 'Choose a public place, and tell a friend where you’ll be.',
  },
  report: {
    title: 'Speak up',
    text: 'Report anyone who breaks these rules. They won’t be told it was you.',
  },
};
