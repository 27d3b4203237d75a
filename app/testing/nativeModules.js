// Stand-ins for what exists only on a phone. All else in these tests is real.
const mockDevice = require('./phone');

const { phone: mockPhone } = mockDevice;

global.FormData = require('react-native/Libraries/Network/FormData').default;
// Hermes has none.
delete Intl.PluralRules;

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('socket.io-client', () => global.outside.socketClient);

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { extra: { apiUrl: mockDevice.server.url } } },
}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: mockPhone.region }] }));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockPhone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key) => mockPhone.keychain.delete(key),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockPhone.online }),
  addNetworkStateListener(listener) {
    mockPhone.networkListeners.add(listener);
    return { remove: () => mockPhone.networkListeners.delete(listener) };
  },
}));

jest.mock('expo-location', () => {
  const permission = async () => ({
    status: mockPhone.locationPermission,
    canAskAgain: mockPhone.locationPermission !== 'denied',
  });
  return {
    Accuracy: { Balanced: 3 },
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync() {
      if (mockPhone.locationPermission === 'undetermined') {
        mockPhone.locationPermission = mockPhone.answerToLocationPrompt;
      }
      return permission();
    },
    getCurrentPositionAsync: async () => ({ coords: await mockPhone.findPosition() }),
  };
});

jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react').createElement('ExpoImage', props), {
    prefetch: jest.fn(async () => true),
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  }),
}));

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({
    granted: mockPhone.cameraPermission === 'granted',
  }),
  launchCameraAsync: async () => ({
    canceled: !mockPhone.selfie,
    assets: mockPhone.selfie && [mockPhone.selfie],
  }),
  async launchImageLibraryAsync() {
    const assets = mockPhone.photosToPick.splice(0);
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(source) {
      const image = mockDevice.sharp(mockDevice.pathOf(source));
      const release = () => {};
      async function saveAsync({ format }) {
        const uri = mockDevice.newFileUri();
        await image.toFormat(format).toFile(mockDevice.pathOf(uri));
        return { uri };
      }
      return {
        resize: (size) => image.resize({ ...size }),
        renderAsync: async () => ({ saveAsync, release }),
        release,
      };
    },
  },
}));
