import type { ColorName } from './theme';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'destructive';

/** A tinted surface and the colour of the text and icons on it. */
export const TONES: Record<Tone, { surfaceClass: string; textClass: string; color: ColorName }> = {
  neutral: {
    surfaceClass: 'bg-muted',
    textClass: 'text-muted-foreground',
    color: 'muted-foreground',
  },
  primary: {
    surfaceClass: 'bg-accent',
    textClass: 'text-accent-foreground',
    color: 'accent-foreground',
  },
  success: { surfaceClass: 'bg-success-muted', textClass: 'text-success', color: 'success' },
  warning: { surfaceClass: 'bg-warning-muted', textClass: 'text-warning', color: 'warning' },
  destructive: {
    surfaceClass: 'bg-destructive-muted',
    textClass: 'text-destructive',
    color: 'destructive',
  },
};
