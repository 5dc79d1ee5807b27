import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { THEME_COLORS } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import type { RootStackParamList } from '@/types/navigation';

import { AboutScreen } from './AboutScreen';
import { DownloadsScreen } from './DownloadsScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { PlayerScreen } from './PlayerScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const colors = useColors();
  const isOnboarded = useAppSelector((state) => state.settings.onboarded);
  const theme: Theme = {
    ...DefaultTheme,
    dark: colors === THEME_COLORS.dark,
    colors: { ...colors, notification: colors.accent },
  };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Player" component={PlayerScreen} />
            <Stack.Screen name="Downloads" component={DownloadsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
