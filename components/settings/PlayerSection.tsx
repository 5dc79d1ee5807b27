import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeedSheet } from '@/components/shared/SpeedSheet';
import { Section } from '@/components/ui/Section';
import { formatSpeed } from '@/domain/formatting';
import { useSettings } from '@/hooks/useSettings';
import { useSheet } from '@/hooks/useSheet';

import { LinkRow, SwitchRow } from './SettingsRows';

export function PlayerSection(): ReactNode {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  const speedSheet = useSheet();
  return (
    <>
      <Section title={t('settings.player')}>
        <LinkRow
          label={t('settings.defaultSpeed')}
          value={formatSpeed(settings.defaultSpeed)}
          onPress={speedSheet.open}
        />
        <SwitchRow
          label={t('settings.showEnglish')}
          isChecked={settings.showEnglish}
          onPress={() => updateSettings({ showEnglish: !settings.showEnglish })}
        />
        <SwitchRow
          label={t('settings.showTranslation')}
          isChecked={settings.showTranslation}
          onPress={() => updateSettings({ showTranslation: !settings.showTranslation })}
        />
      </Section>
      <SpeedSheet
        {...speedSheet.props}
        title={t('settings.defaultSpeed')}
        value={settings.defaultSpeed}
        onChange={(defaultSpeed) => updateSettings({ defaultSpeed })}
      />
    </>
  );
}
