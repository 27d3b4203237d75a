const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { readFileSync } = require('node:fs');
const { createRequire } = require('node:module');
const path = require('node:path');

const { TEST_SERVER_URL: url, TEST_SERVER_DATA: dataDir } = process.env;

function codeFor(address) {
  const lines = readFileSync(path.join(dataDir, 'outbox.jsonl'), 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line)).findLast(({ to }) => to === address).code;
}

/** Adds `outside`: what lies beyond the phone, loaded by Node and untouched by Expo's globals. */
module.exports = class extends PhoneEnvironment {
  constructor(...options) {
    super(...options);
    const load = createRequire(__filename);
    const { connectApi } = load('../../server/testing/apiClient.js');
    this.global.outside = {
      server: { url, codeFor, ...connectApi({ url, codeFor }) },
      sharp: load('sharp'),
      socketClient: load('socket.io-client'),
    };
  }
};
