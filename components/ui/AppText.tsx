import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, TYPOGRAPHY, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  /** Caps the system text size, for text in a control or a fixed bar. */
  isScaleLimited?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isScaleLimited = variant === 'screenTitle',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={isScaleLimited ? MAX_CONTROL_FONT_SCALE : undefined}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
