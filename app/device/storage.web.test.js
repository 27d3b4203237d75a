import AsyncStorage from '@react-native-async-storage/async-storage';

test('a tab that has lost the storage writes no more, even once the other has signed out', async () => {
  let holder = null;
  global.localStorage = { getItem: () => holder };
  const { storage } = require('./storage.web');
  await storage.setItem('queue', 'first');

  holder = 'another tab';
  await storage.setItem('queue', 'late');
  holder = null;
  await storage.removeItem('queue');

  expect(await AsyncStorage.getItem('queue')).toBe('first');
});
