import { listQueueEntries, retryOperations } from '@/features/sync';

import { Random } from '../../dev/testing/Random';
import { seedScenario } from '../../dev/testing/seedScenario';
import { EDITS } from './edits';
import { isKilled, SimulatedDevice } from './SimulatedDevice';

const DAY_MS = 86_400_000;
const getRealTime = Date.now;

/** Three devices on one project. Steps run one at a time, or nested inside a request that is in flight. */
export class Simulation {
  /** The texts of the edits that a device confirmed to its user. */
  accepted = { verdicts: [], comments: [], punchTitles: [] };
  removedDevices = new Set();
  activeDevice = null;
  editCount = 0;

  async start(seed) {
    this.random = new Random(seed);
    this.scenario = await seedScenario(process.env.SERVER_URL, 'small');
    this.devices = [];
    for (const login of ['lead', 'technician', 'technician2']) {
      const device = await new SimulatedDevice(this.scenario[login]).launch();
      await device.sync();
      device.transport = request => this.sendWithFaults(request);
      this.devices.push(device);
    }
    Date.now = () => getRealTime() + (this.activeDevice?.clockSkewMs ?? 0);
    return this;
  }

  stop() {
    Date.now = getRealTime;
  }

  async runStep() {
    const device = this.random.pickItem(this.devices);
    const outerDevice = this.activeDevice;
    this.activeDevice = device;
    try {
      await this.runRandomAction(device);
    } catch (error) {
      if (!isKilled(error)) {
        throw error;
      }
    } finally {
      this.activeDevice = outerDevice;
    }
    if (device.isDead && !device.isSyncing) {
      await device.launch();
    }
  }

  async runRandomAction(device) {
    const { random, accepted } = this;
    const roll = random.nextFraction();
    if (roll < 0.55) {
      await random.pickItem(EDITS)({ device, random, accepted, text: `edit ${++this.editCount}` });
    } else if (roll < 0.8) {
      await (device.isSyncing ? undefined : device.sync());
    } else if (roll < 0.88) {
      device.killAfterStatements(random.nextInteger(40));
    } else if (roll < 0.93) {
      device.clockSkewMs = random.pickItem([-DAY_MS, 0, DAY_MS]);
    } else if (roll < 0.96) {
      await this.retryFailures(device);
    } else if (device !== this.devices[0]) {
      await this.toggleMembership(device);
    }
  }

  async sendWithFaults(request) {
    const roll = this.random.nextFraction();
    if (roll < 0.08) {
      throw new TypeError('The request was lost.');
    }
    if (roll < 0.16) {
      return new Response('', { status: 500 });
    }
    if (roll < 0.24) {
      await (await fetch(request.clone())).arrayBuffer();
    }
    const response = await fetch(request);
    const body = await response.text();
    if (this.random.nextFraction() < 0.25) {
      // The step's failure would otherwise pass for a network error.
      await this.runStep().catch(error => this.activeDevice.unexpectedErrors.push(error));
    }
    if (roll > 0.9) {
      throw new TypeError('The response was lost.');
    }
    return new Response(body || null, { status: response.status });
  }

  async toggleMembership(device) {
    const wasRemoved = this.removedDevices.delete(device);
    if (!wasRemoved) {
      this.removedDevices.add(device);
    }
    const url = `${process.env.SERVER_URL}/dev/members/${this.scenario.projectId}/${device.userId}`;
    expect((await fetch(url, { method: wasRemoved ? 'PUT' : 'DELETE' })).status).toBe(204);
  }

  async retryFailures(device) {
    const failedEntries = (await listQueueEntries(device.database.reader)).filter(
      entry => entry.state === 'failed',
    );
    await retryOperations(
      device.database,
      failedEntries.map(entry => entry.id),
    );
  }

  /** Ends all faults, restores memberships, and syncs until every device has seen every other's work. */
  async converge() {
    for (const device of [...this.removedDevices]) {
      await this.toggleMembership(device);
    }
    for (const device of this.devices) {
      device.transport = request => fetch(request);
      await device.launch();
      await this.retryFailures(device);
      await device.sync();
    }
    for (const device of this.devices) {
      await device.sync();
    }
  }

  /** Returns the server's data, as a new device pulls it. */
  async readServerTables() {
    const device = await new SimulatedDevice(this.scenario.manager).launch();
    await device.sync();
    return device.readAllTables();
  }
}
