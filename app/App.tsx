import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { THEME_COLORS } from '@/constants/theme';
import { ColorsContext } from '@/hooks/useColors';
import type { Services } from '@/services';
import { createStore } from '@/store/createStore';

import { AppContent } from './AppContent';

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createStore(services));
  const colors = useColorScheme() === 'dark' ? THEME_COLORS.dark : THEME_COLORS.light;

  // The native root view shows through during screen transitions and keyboard animations.
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider
        initialMetrics={initialWindowMetrics}
        style={{ backgroundColor: colors.background }}
      >
        <Provider store={store}>
          <ColorsContext value={colors}>
            <StatusBar style="auto" />
            <AppContent />
          </ColorsContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
