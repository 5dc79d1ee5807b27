import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import licences from '@/assets/licences.json';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useSheet } from '@/hooks/useSheet';

import { LinkRow } from './SettingsRows';

type Licence = (typeof licences)[number];

export function LicenceSection(): ReactNode {
  const { t } = useTranslation();
  const textSheet = useSheet();
  const [shownLicence, setShownLicence] = useState<Licence>();

  function showLicence(licence: Licence): void {
    setShownLicence(licence);
    textSheet.open();
  }

  return (
    <>
      <Section title={t('about.licences')}>
        {licences.map((licence) => (
          <LinkRow
            key={licence.packageName}
            label={licence.packageName}
            value={licence.licenceId}
            onPress={() => showLicence(licence)}
          />
        ))}
      </Section>
      <Sheet {...textSheet.props} title={shownLicence?.packageName ?? ''}>
        <AppText variant="caption" color="textMuted" accessibilityLanguage="en">
          {shownLicence?.text}
        </AppText>
      </Sheet>
    </>
  );
}
