module.exports = {
  name: 'Adult Dating Chat',
  slug: 'adult-dating-chat',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  extra: { apiUrl: process.env.API_URL, apiPort: Number(process.env.PORT ?? 3000) },
};
