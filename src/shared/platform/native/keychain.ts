import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { Keychain } from '../storage';

const SERVICE = 'com.ringout.app.session';

export const keychain: Keychain = {
  async readSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    const result = await setGenericPassword('session', secret, {
      service: SERVICE,
      // Readable by background fetch while the device is locked, and left out of backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keystore refused to write service ${SERVICE}.`);
    }
  },
  async deleteSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
