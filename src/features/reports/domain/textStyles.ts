export type FontName = 'Inter-Regular' | 'Inter-SemiBold' | 'JetBrainsMono-Medium';

/** A token of the light palette. */
export type ColorName =
  | 'foreground'
  | 'muted'
  | 'muted-foreground'
  | 'border'
  | 'primary'
  | 'success'
  | 'warning'
  | 'warning-muted'
  | 'destructive';

export interface TextStyle {
  fontName: FontName;
  fontSize: number;
  lineHeight: number;
  color: ColorName;
}

function defineStyle(
  fontName: FontName,
  fontSize: number,
  color: ColorName = 'foreground',
): TextStyle {
  return { fontName, fontSize, lineHeight: fontSize * 1.3, color };
}

export const STYLES = {
  title: defineStyle('Inter-SemiBold', 24),
  subtitle: defineStyle('Inter-Regular', 13, 'muted-foreground'),
  brand: defineStyle('Inter-SemiBold', 9, 'primary'),
  figure: defineStyle('Inter-SemiBold', 20),
  heading: defineStyle('Inter-SemiBold', 12),
  fact: defineStyle('Inter-Regular', 9),
  caption: defineStyle('Inter-SemiBold', 7, 'muted-foreground'),
  // Table cells. They share one font size, so that their lines align.
  body: defineStyle('Inter-Regular', 8),
  muted: defineStyle('Inter-Regular', 8, 'muted-foreground'),
  strong: defineStyle('Inter-SemiBold', 8),
  identifier: defineStyle('JetBrainsMono-Medium', 8),
  success: defineStyle('Inter-SemiBold', 8, 'success'),
  warning: defineStyle('Inter-SemiBold', 8, 'warning'),
  destructive: defineStyle('Inter-SemiBold', 8, 'destructive'),
};
