import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import licences from '@/assets/licences.json';
import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { useSheet } from '@/hooks/useSheet';

import { LinkRow } from './SettingsRows';

type Licence = (typeof licences)[number];

/** `children` scroll with the list, above it. */
export function LicenceList({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const textSheet = useSheet();
  const [shownLicence, setShownLicence] = useState<Licence>();

  function showLicence(licence: Licence): void {
    setShownLicence(licence);
    textSheet.open();
  }

  return (
    <>
      <FlashList
        data={licences}
        keyExtractor={(licence) => licence.packageName}
        contentContainerStyle={{ padding: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            {children}
            <SectionLabel>{t('about.licences')}</SectionLabel>
          </Column>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === licences.length - 1}>
            <LinkRow
              label={item.packageName}
              value={item.licenceId}
              onPress={() => showLicence(item)}
            />
          </CardSegment>
        )}
      />
      <Sheet {...textSheet.props} title={shownLicence?.packageName ?? ''}>
        <AppText variant="caption" color="textMuted" accessibilityLanguage="en">
          {shownLicence?.text}
        </AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
