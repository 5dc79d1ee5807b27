import { useLocales } from 'expo-localization';

import type { Language } from '@/locales/i18n';

import { useAppSelector } from './useAppStore';

/** Returns the language chosen in Settings, or else the phone's first supported language. */
export function useLanguage(): Language {
  const preference = useAppSelector((state) => state.settings.language);
  const phoneLanguages = useLocales().map((locale) => locale.languageCode);
  if (preference !== 'system') return preference;
  return phoneLanguages.find((language) => language === 'ko' || language === 'en') ?? 'en';
}
