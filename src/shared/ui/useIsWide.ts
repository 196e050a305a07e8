import { useWindowDimensions } from 'react-native';

const BREAKPOINTS = {
  /** Navigation rail instead of bottom tabs; sheets become dialogs. */
  rail: 720,
  /** List beside detail. */
  twoPanes: 960,
};

export function useIsWide(breakpoint: keyof typeof BREAKPOINTS = 'rail'): boolean {
  return useWindowDimensions().width >= BREAKPOINTS[breakpoint];
}
