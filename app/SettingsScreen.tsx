import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppSection } from '@/components/settings/AppSection';
import { PlayerSection } from '@/components/settings/PlayerSection';
import { StorageSection } from '@/components/settings/StorageSection';
import { StudySection } from '@/components/settings/StudySection';
import { ScreenTitle } from '@/components/shared/ScreenTitle';
import { ScrollTabScreen } from '@/components/shared/TabScreen';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollTabScreen>
      <ScreenTitle title={t('tabs.Settings')} />
      <StudySection />
      <PlayerSection />
      <StorageSection />
      <AppSection />
    </ScrollTabScreen>
  );
}
