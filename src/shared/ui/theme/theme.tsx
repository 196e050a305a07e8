import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createRequiredContext } from '@/shared/react/createRequiredContext';

import palette from './palette.json';

export type ColorScheme = keyof typeof palette;
export type ColorName = keyof typeof palette.light;

export const [ColorSchemeContext, useActiveColorScheme] =
  createRequiredContext<ColorScheme>('ColorSchemeContext');

/** For props that take a colour instead of a class name. */
export function useColors(): Record<ColorName, string> {
  return palette[useActiveColorScheme()];
}

function createVariables(scheme: ColorScheme): ReturnType<typeof vars> {
  const entries = Object.entries(palette[scheme]).map(([name, hex]) => {
    const channels = [1, 3, 5].map(index => parseInt(hex.slice(index, index + 2), 16));
    return [`--${name}`, channels.join(' ')];
  });
  return vars(Object.fromEntries(entries));
}

const VARIABLES = { light: createVariables('light'), dark: createVariables('dark') };

/** Defines the colour variables behind class names. The root and each Modal's content need one. */
export function ThemeScope({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" style={VARIABLES[useActiveColorScheme()]}>
      {children}
    </View>
  );
}
