import * as Keychain from 'react-native-keychain';

import { keychainTokenStorage } from '../../src/services/native/tokenStorage';

jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    __esModule: true,
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AfterFirstUnlockThisDeviceOnly' },
    setGenericPassword: async (_username, password, { service }) =>
      passwords.set(service, password),
    getGenericPassword: async ({ service }) =>
      passwords.has(service) && { password: passwords.get(service) },
    resetGenericPassword: async ({ service }) => passwords.delete(service),
  };
});

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

test('loads the saved tokens', async () => {
  await keychainTokenStorage.saveTokens(TOKENS);

  expect(await keychainTokenStorage.loadTokens()).toEqual(TOKENS);
});

test('loads nothing after the tokens are cleared', async () => {
  await keychainTokenStorage.saveTokens(TOKENS);
  await keychainTokenStorage.clearTokens();

  expect(await keychainTokenStorage.loadTokens()).toBeNull();
});

test('treats an entry that cannot be decrypted as missing', async () => {
  jest.spyOn(Keychain, 'getGenericPassword').mockRejectedValueOnce(new Error('Decryption failed'));

  expect(await keychainTokenStorage.loadTokens()).toBeNull();
});
