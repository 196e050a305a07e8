import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { keychain } from '../keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const SERVICE = 'com.ringout.app.session';

it('reads the stored secret', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({ password: 'secret' } as never);

  expect(await keychain.readSecret()).toBe('secret');
});

it('reads null when nothing is stored', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await keychain.readSecret()).toBeNull();
});

it('writes a secret that cannot be restored to another device', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue({ service: SERVICE } as never);

  await keychain.writeSecret('secret');

  expect(setGenericPassword).toHaveBeenLastCalledWith('session', 'secret', {
    service: SERVICE,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

it('rejects when the keystore refuses a write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keychain.writeSecret('secret')).rejects.toThrow('refused');
});

it('deletes the secret', async () => {
  await keychain.deleteSecret();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: SERVICE });
});
