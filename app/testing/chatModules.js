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

jest.mock('expo-file-system/legacy', () => {
  const files = require('node:fs/promises');

  const { newFileUri, pathOf } = require('./phone');
  return {
    documentDirectory: `${newFileUri()}/`,
    makeDirectoryAsync: (uri) => files.mkdir(pathOf(uri), { recursive: true }),
    copyAsync: ({ from, to }) => files.copyFile(pathOf(from), pathOf(to)),
    deleteAsync: (uri) => files.rm(pathOf(uri), { recursive: true, force: true }),
  };
});
