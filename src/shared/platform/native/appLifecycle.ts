import { AppState } from 'react-native';

import type { AppLifecycle } from '../system';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    // iOS also reports "inactive", for example under a permission prompt, while the app keeps running.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' || state === 'background') {
        listener(state === 'active' ? 'foreground' : 'background');
      }
    });
    return () => subscription.remove();
  },
};
