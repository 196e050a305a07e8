import { SessionManager } from '@/features/auth';
import { BacnetRuntime } from '@/features/bacnet';
import { AppearanceSetting } from '@/features/settings';
import { ObservableValue } from '@/shared/domain/Emitter';
import type { Services } from '@/shared/platform/Services';

import { openAccountRuntime, type AccountRuntime } from './AccountRuntime';

/** The app's long-lived objects. It lives outside React, because background fetch runs without a screen. */
export class AppRuntime {
  readonly sessionManager: SessionManager;
  readonly appearance: AppearanceSetting;
  readonly bacnet: BacnetRuntime;
  readonly account = new ObservableValue<AccountRuntime | null>(null);
  /** Set if the signed-in account's database could not be opened. */
  readonly openError = new ObservableValue<unknown>(null);

  private lastTransition: Promise<void>;

  constructor(readonly services: Services) {
    this.appearance = new AppearanceSetting(services.keyValueStore);
    this.bacnet = new BacnetRuntime(services);
    this.bacnet.start();
    this.sessionManager = new SessionManager(services);
    this.sessionManager.state.subscribe(() => this.followSession());
    this.lastTransition = this.sessionManager.restore();
    services.backgroundFetch
      .schedule(async () => {
        const releases = this.bacnet.commands.resumeReleases();
        await this.followSession();
        await this.account.getValue()?.runBackgroundWork();
        await releases;
      })
      .catch(error => services.crashReporter.reportError(error, 'backgroundFetch'));
  }

  /** Opens the signed-in account's runtime, after closing the previous account's. */
  followSession(): Promise<void> {
    this.lastTransition = this.lastTransition
      .then(() => this.switchAccount())
      .catch(error => {
        this.services.crashReporter.reportError(error, 'openAccount');
        this.openError.setValue(error);
      });
    return this.lastTransition;
  }

  private async switchAccount(): Promise<void> {
    const state = this.sessionManager.state.getValue();
    const accountId = state.status === 'signedIn' ? state.account.id : undefined;
    const previousRuntime = this.account.getValue();
    this.openError.setValue(null);
    if (previousRuntime?.accountId === accountId) {
      return;
    }
    this.account.setValue(null);
    await previousRuntime?.close();
    if (accountId) {
      this.account.setValue(
        await openAccountRuntime(this.services, this.sessionManager, accountId),
      );
    }
  }
}
