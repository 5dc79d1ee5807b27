import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LicenceList } from '@/components/settings/LicenceList';
import { AppLogo } from '@/components/shared/AppLogo';
import { BackHeader } from '@/components/shared/BackHeader';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column isFlexible>
      <BackHeader title={t('about.title')} />
      <LicenceList>
        <Row gap="lg">
          <AppLogo />
          <Column isFlexible>
            <AppText variant="section">{t('about.appName')}</AppText>
            <AppText variant="translation" color="textMuted">
              {t('about.version', { version: Constants.expoConfig?.version })}
            </AppText>
          </Column>
        </Row>
        <Section title={t('about.privacy')}>
          <AppText variant="translation" style={styles.statement}>
            {t('about.privacyStatement')}
          </AppText>
        </Section>
        <Section title={t('about.content')}>
          <AppText variant="translation" style={styles.statement}>
            {t('about.contentStatement')}
          </AppText>
        </Section>
      </LicenceList>
    </Column>
  );
}

const styles = StyleSheet.create({
  statement: { padding: SPACING.lg },
});
