import Constants from 'expo-constants';

import { serverAddress } from './serverAddress';

function build({ development, ...expoConfig }) {
  jest.replaceProperty(global, '__DEV__', development);
  jest.replaceProperty(Constants, 'expoConfig', expoConfig);
}

afterEach(() => jest.restoreAllMocks());

test('in development the server is on the bundler’s host', () => {
  build({ development: true, hostUri: '192.168.1.20:8081', extra: { apiPort: 3000 } });
  expect(serverAddress()).toBe('http://192.168.1.20:3000');
});

test('a release takes its configured HTTPS address', () => {
  build({ development: false, extra: { apiUrl: ' https://dating.example.com/ ' } });
  expect(serverAddress()).toBe('https://dating.example.com');
});

test.each(['http://dating.example.com', 'dating.example.com', '', undefined])(
  'a release refuses the address %p',
  (apiUrl) => {
    build({ development: false, hostUri: '192.168.1.20:8081', extra: { apiUrl, apiPort: 3000 } });
    expect(serverAddress).toThrow('server_address_missing');
  }
);
