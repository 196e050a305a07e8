import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from './mergeClasses';

export const MAX_FONT_SCALE = 2;

const VARIANT_CLASSES = {
  title: 'font-bold text-2xl',
  heading: 'font-bold text-lg',
  strong: 'font-semibold text-base',
  body: 'text-base',
  label: 'font-medium text-sm',
  caption: 'text-sm text-muted-foreground',
  overline: 'font-semibold text-xs uppercase tracking-wide text-muted-foreground',
  mono: 'font-mono text-sm',
};

const TONE_CLASSES = {
  muted: 'text-muted-foreground',
  primary: 'text-primary',
  success: 'text-success',
  warning: 'text-warning',
  destructive: 'text-destructive',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: keyof typeof TONE_CLASSES;
}

export function Text({ variant = 'body', tone, className, ...props }: TextProps) {
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses(
        'font-normal text-foreground',
        VARIANT_CLASSES[variant],
        tone && TONE_CLASSES[tone],
        className,
      )}
      {...props}
    />
  );
}
