import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAppFonts } from '@/hooks/useAppFonts';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useLanguage } from '@/hooks/useLanguage';
import { usePlaybackKeepAwake } from '@/hooks/usePlaybackKeepAwake';
import { getI18n } from '@/locales/i18n';
import { watchDevice } from '@/store/device/thunks';
import { launchApp } from '@/store/launch/thunks';

import { RootNavigator } from './RootNavigator';
import { UnreadableDataScreen } from './UnreadableDataScreen';

/** A component of its own, so that starting playback does not re-render the navigators. */
function KeepAwakeEffect(): ReactNode {
  usePlaybackKeepAwake();
  return null;
}

/** Keeps the splash screen up until the fonts and stored records decide the first screen. */
export function AppContent(): ReactNode {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const areFontsSettled = useAppFonts();
  const launchStatus = useAppSelector((state) => state.launch.status);
  const isLoading = !areFontsSettled || launchStatus === 'loading';

  useEffect(() => {
    void dispatch(launchApp());
    return dispatch(watchDevice());
  }, [dispatch]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <KeepAwakeEffect />
      {launchStatus === 'unreadable' ? <UnreadableDataScreen /> : <RootNavigator />}
    </I18nextProvider>
  );
}
