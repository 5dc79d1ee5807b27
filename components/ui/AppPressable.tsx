import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

export interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** A button with the app's pressed and disabled states. */
export function AppPressable({ style, disabled, ...pressableProps }: AppPressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled, style]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
