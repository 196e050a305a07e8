import { useSyncExternalStore } from 'react';

import type { ObservableValue } from '@/shared/domain/Emitter';

export function useObservableValue<Value>(observable: ObservableValue<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
