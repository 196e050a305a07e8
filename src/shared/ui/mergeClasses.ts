import { extendTailwindMerge } from 'tailwind-merge';

/** Joins class names; of two that conflict, the later wins. */
export const mergeClasses = extendTailwindMerge({
  // In this theme font-mono and font-bold both select a font file, so they conflict.
  override: {
    classGroups: {
      'font-family': [],
      'font-weight': [{ font: ['normal', 'medium', 'semibold', 'bold', 'mono'] }],
    },
  },
});
