import type { BacnetDevice } from '../domain/addresses';
import type { ActiveCommand } from '../domain/commands';
import { isSameIdentity } from '../domain/releaseRules';
import type { BacnetNetwork } from './BacnetNetwork';

/** Searches for the device that was commanded. Another site's device with its instance is no match. */
export async function findCommandedDevice(
  network: BacnetNetwork,
  { target, identity }: ActiveCommand,
): Promise<BacnetDevice | null> {
  const client = network.getClient(target.site);
  const scope = network.createScope(target.site, [target.device.address]);
  const [device, ...otherDevices] = await client.findDevice(target.device.instance, scope);
  if (!device || otherDevices.length > 0) {
    return null;
  }
  return isSameIdentity(identity, await client.readIdentity(device, target)) ? device : null;
}
