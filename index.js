import 'react-native-get-random-values';
import './global.css';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { AppRuntime } from './src/app/AppRuntime';
import { createNativeServices } from './src/app/createNativeServices';

const runtime = new AppRuntime(createNativeServices());

AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
