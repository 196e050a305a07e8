import { AppState, type AppStateStatus } from 'react-native';

import { appLifecycle } from '../appLifecycle';

it.each<[AppStateStatus, string[]]>([
  ['active', ['foreground']],
  ['background', ['background']],
  ['inactive', []],
])('reports the state %s as %p', (nativeState, expectedStates) => {
  const states: string[] = [];
  appLifecycle.subscribe(state => states.push(state));

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](nativeState);

  expect(states).toEqual(expectedStates);
});
