import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSettings } from '@/hooks/useSettings';
import { useSheet } from '@/hooks/useSheet';
import { LANGUAGE_PREFERENCES } from '@/types/records';

import { LinkRow } from './SettingsRows';

export function AppSection(): ReactNode {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const [settings, updateSettings] = useSettings();
  const languageSheet = useSheet();
  return (
    <>
      <Section title={t('settings.app')}>
        <LinkRow
          label={t('settings.language')}
          value={t(`settings.languages.${settings.language}`)}
          onPress={languageSheet.open}
        />
        <LinkRow label={t('about.title')} onPress={() => openScreen('About')} />
      </Section>
      <ChoiceSheet
        {...languageSheet.props}
        title={t('settings.language')}
        choices={LANGUAGE_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
    </>
  );
}
