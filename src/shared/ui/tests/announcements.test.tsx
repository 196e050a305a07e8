import { render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ErrorBanner } from '../Banner';
import { TextField } from '../TextField';
import { ColorSchemeContext } from '../theme/theme';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

function LightTheme({ children }: { children: ReactNode }) {
  return <ColorSchemeContext value="light">{children}</ColorSchemeContext>;
}

beforeEach(() => announce.mockClear());

it('announces the message of an error banner', () => {
  render(<ErrorBanner message="The disk is full." />, { wrapper: LightTheme });

  expect(announce.mock.calls).toEqual([['The disk is full.']]);
});

it('announces the error of a field once while the user types', () => {
  render(<TextField label="Port" value="0" errorMessage="Enter a port." />, {
    wrapper: LightTheme,
  });

  screen.rerender(<TextField label="Port" value="00" errorMessage="Enter a port." />);

  expect(announce.mock.calls).toEqual([['Enter a port.']]);
});

it('reads the unit and the error with their field', () => {
  render(<TextField label="Supply" suffix="V" errorMessage="Enter a number." />, {
    wrapper: LightTheme,
  });

  expect(screen.getByLabelText('Supply')).toHaveProp('accessibilityHint', 'V · Enter a number.');
});
