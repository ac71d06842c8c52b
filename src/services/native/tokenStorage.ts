import * as Keychain from 'react-native-keychain';

import type { TokenStorage } from '../device.types';

const service = 'app.dropline.session';

export const keychainTokenStorage: TokenStorage = {
  async loadTokens() {
    // Android rejects once the entry's key has been invalidated. The member then signs in again.
    const credentials = await Keychain.getGenericPassword({ service }).catch(() => false as const);
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async saveTokens({ accessToken, refreshToken }) {
    await Keychain.setGenericPassword('tokens', JSON.stringify({ accessToken, refreshToken }), {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearTokens() {
    await Keychain.resetGenericPassword({ service });
  },
};
