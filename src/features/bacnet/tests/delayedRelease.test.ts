import { createCommandSite, createHeldSite, isWrite, runUntilSettled, VALVE } from './fixtures';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const MINUTE_MS = 60_000;

describe('a delayed release', () => {
  it('releases the stored command after a restart', async () => {
    const { restartApp, valve } = await createHeldSite();

    await (await restartApp()).manager.resumeReleases();

    expect(valve.getSlot(8)).toBeNull();
  });

  it('asks first when the release is over an hour late', async () => {
    const { restartApp } = await createHeldSite();
    const app = await restartApp();
    jest.setSystemTime(Date.now() + 66 * MINUTE_MS);

    await app.manager.resumeReleases();

    expect(app.getCommand(VALVE).problem).toEqual({
      kind: 'needsReview',
      reason: 'late',
      heldValue: 100,
    });
  });

  it.each([
    [100, null],
    [45, 45],
  ])(
    'applies an approval of 100 only to that value: %d becomes %s',
    async (slotValue, expected) => {
      const { restartApp, valve } = await createHeldSite();
      const app = await restartApp();
      jest.setSystemTime(Date.now() + 66 * MINUTE_MS);
      await app.manager.resumeReleases();
      valve.setSlot(8, slotValue);

      await app.manager.release(app.getKey(VALVE), { heldValue: 100 });

      expect(valve.getSlot(8)).toBe(expected);
    },
  );

  it.each([100, null])(
    'asks first when another device has the address and holds %s',
    async slotValue => {
      const { restartApp, fakeDevice, valve } = await createHeldSite();
      fakeDevice.options.name = 'Other site AHU';
      valve.setSlot(8, slotValue);
      const app = await restartApp();

      await runUntilSettled(app.manager.resumeReleases());

      expect([valve.getSlot(8), app.getCommand(VALVE).problem.reason]).toEqual([
        slotValue,
        'otherDevice',
      ]);
    },
  );

  it('asks first while another project is open', async () => {
    const { restartApp, valve } = await createHeldSite();
    const app = await restartApp();
    app.manager.openProjectId = 'project-2';

    await app.manager.resumeReleases();

    expect([valve.getSlot(8), app.getCommand(VALVE).problem.reason]).toEqual([100, 'otherProject']);
  });

  it('asks about an unknown value when the write was never read back', async () => {
    const { app, fakeNetwork, valve } = createCommandSite();
    valve.adjustWrittenValue = value => Math.min(value, 80);
    fakeNetwork.replyRule = apdu => (isWrite(apdu) ? [] : [0]);

    await runUntilSettled(app.command(VALVE, 100).catch(() => undefined));
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getCommand(VALVE).problem).toEqual({
      kind: 'needsReview',
      reason: 'unknownValue',
      heldValue: 80,
    });
  });

  it('keeps records that no account has queued yet', async () => {
    const { restartApp } = await createHeldSite();
    const app = await restartApp();

    await app.manager.resumeReleases();

    expect(app.store.getSnapshot().unqueuedRecords.map(({ event }) => event)).toEqual([
      'commanded',
      'released',
    ]);
  });
});
