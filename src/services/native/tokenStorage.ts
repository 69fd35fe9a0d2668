import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { StoredTokens, TokenStorage } from '../auth';

const KEYCHAIN_SERVICE = 'app.placard.session';

export const tokenStorage: TokenStorage = {
  async readTokens() {
    const entry = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return entry ? (JSON.parse(entry.password) as StoredTokens) : null;
  },

  async writeTokens(tokens) {
    const result = await setGenericPassword(
      tokens.userId,
      JSON.stringify(tokens),
      {
        service: KEYCHAIN_SERVICE,
        // Background sending reads the tokens while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      },
    );
    if (!result) {
      throw new Error(`The keychain did not store ${KEYCHAIN_SERVICE}`);
    }
  },

  async deleteTokens() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
