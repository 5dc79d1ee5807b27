import { createInstance, type i18n as I18n } from 'i18next';
import memoize from 'lodash/memoize';
import 'moment/locale/ko';

import { en, type Translations } from './en';
import { ko } from './ko';

export type Language = 'en' | 'ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

/** One instance a language, so the first render after a change is already translated. */
export const getI18n = memoize((language: Language): I18n => {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
});
