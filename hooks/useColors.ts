import { createContext, use } from 'react';

import { THEME_COLORS, type ThemeColors } from '@/constants/theme';

export const ColorsContext = createContext<ThemeColors>(THEME_COLORS.light);

export function useColors(): ThemeColors {
  return use(ColorsContext);
}
