// Stand-ins for the phone's notification centre and its documents folder.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  dismissAllNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

jest.mock('expo-file-system', () => {
  const files = require('node:fs');

  const { newFileUri, pathOf } = require('./phone');
  function item(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join('/');
    const path = pathOf(uri);
    return {
      uri,
      exists: files.existsSync(path),
      create: () => files.mkdirSync(path, { recursive: true }),
      copy: (target) => files.promises.copyFile(path, pathOf(target.uri)),
      delete: () => files.rmSync(path, { recursive: true }),
    };
  }
  return { File: item, Directory: item, Paths: { document: newFileUri() } };
});
