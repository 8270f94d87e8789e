import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const merge = extendTailwindMerge({
  extend: {
    theme: { spacing: ['gutter', 'card'] },
    classGroups: {
      'border-w': [{ border: ['control', 'card'] }],
      'border-w-t': ['border-t-card'],
      'border-w-b': ['border-b-card'],
    },
  },
});

/** Joins class names; of two that set one property, the later wins. */
export const cn = (...classes: ClassValue[]): string => merge(clsx(classes));
