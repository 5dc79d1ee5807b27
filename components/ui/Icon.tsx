import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label, the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 22, color = 'text', label }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
