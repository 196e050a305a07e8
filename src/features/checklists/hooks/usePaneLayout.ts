import { useWindowDimensions } from 'react-native';

import { useIsWide } from '@/shared/ui';

// A portrait tablet of this height has room for the list above the current step.
const MIN_STACKED_HEIGHT = 1100;

/** How a screen that steps through a list arranges that list and its current step. */
export function usePaneLayout(): 'sideBySide' | 'stacked' | 'single' {
  const isWide = useIsWide();
  const hasTwoPanes = useIsWide('twoPanes');
  const { height } = useWindowDimensions();
  if (hasTwoPanes) {
    return 'sideBySide';
  }
  return isWide && height >= MIN_STACKED_HEIGHT ? 'stacked' : 'single';
}
