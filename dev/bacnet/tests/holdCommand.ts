/** Sends a command and then waits to be killed. Arguments: a CommandRequest as JSON and a storage file. */
import { BacnetNetwork } from '@/features/bacnet/application/BacnetNetwork';
import { CommandManager } from '@/features/bacnet/application/CommandManager';
import { CommandStore } from '@/features/bacnet/application/CommandStore';
import { UdpBacnetClient } from '@/features/bacnet/infrastructure/UdpBacnetClient';

import { createNodeUdp } from '../nodeUdp';
import { createFileStorage } from './fileStorage';

const [request = '', storagePath = ''] = process.argv.slice(2);
const manager = new CommandManager({
  network: new BacnetNetwork(port => new UdpBacnetClient(createNodeUdp(), port)),
  store: new CommandStore(createFileStorage(storagePath)),
  reportError: console.error,
});
void manager.command(JSON.parse(request)).then(() => console.log('held'));
