const ICON_GROUND = '#4F46E5';

module.exports = {
  name: 'Adult Dating Chat',
  slug: 'adult-dating-chat',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'com.example.adultdatingchat' },
  android: {
    package: 'com.example.adultdatingchat',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: ICON_GROUND },
    // Positions are rounded to about a kilometre, so the approximate one is enough.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: ICON_GROUND },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: ICON_GROUND },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos for your profile and your chats.',
        cameraPermission: 'Take a selfie so that a moderator can verify your age.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Find people near you. Others see only a distance, never where you are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    apiPort: Number(process.env.PORT ?? 3000),
    sentryDsn: process.env.SENTRY_DSN,
  },
};
