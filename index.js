import 'react-native-get-random-values';
import './global.css';

import { Appearance, AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { AppRuntime } from './src/app/AppRuntime';
import { createNativeServices } from './src/app/createNativeServices';
import { keepTimersRunning } from './src/shared/platform/native/backgroundTimers';

const runtime = new AppRuntime(createNativeServices());

// Leaving the app releases BACnet commands, whose retries need timers.
runtime.services.appLifecycle.subscribe(state => state === 'background' && keepTimersRunning());

// The keyboard, date picker and share sheet follow the appearance chosen in Settings.
runtime.appearance.subscribe(() => {
  const appearance = runtime.appearance.getValue();
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
});

AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
