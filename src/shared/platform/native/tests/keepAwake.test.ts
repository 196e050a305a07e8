import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import { keepAwake } from '../keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('sets keep-awake to %s', (isEnabled, expectedFunction) => {
  keepAwake.setEnabled(isEnabled);

  expect(expectedFunction).toHaveBeenCalled();
});
