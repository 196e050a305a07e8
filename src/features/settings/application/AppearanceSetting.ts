import { ObservableValue } from '@/shared/domain/Emitter';
import type { KeyValueStore } from '@/shared/platform/storage';

export type Appearance = 'system' | 'light' | 'dark';

const STORAGE_KEY = 'appearance';

/** The device's choice of light or dark. */
export class AppearanceSetting extends ObservableValue<Appearance> {
  constructor(private readonly store: KeyValueStore) {
    super('system');
    void store.getItem(STORAGE_KEY).then(value => {
      if (value === 'light' || value === 'dark') {
        this.setValue(value);
      }
    });
  }

  async save(appearance: Appearance): Promise<void> {
    this.setValue(appearance);
    await this.store.setItem(STORAGE_KEY, appearance);
  }
}
