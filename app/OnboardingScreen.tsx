import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LevelCard } from '@/components/onboarding/LevelCard';
import { AppLogo } from '@/components/shared/AppLogo';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { StepperRow } from '@/components/ui/StepperRow';
import { SPACING } from '@/constants/theme';
import { useSettings } from '@/hooks/useSettings';
import { LEVELS } from '@/types/catalogue';
import { DAILY_COUNT_RANGE } from '@/types/records';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [settings, updateSettings] = useSettings();
  const [level, setLevel] = useState(settings.level);
  const [dailyCount, setDailyCount] = useState(settings.dailyCount);

  return (
    <Column
      isFlexible
      style={{ paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, SPACING.md) }}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="md" style={styles.introduction}>
          <AppLogo />
          <AppText variant="screenTitle" role="heading">
            {t('onboarding.title')}
          </AppText>
          <AppText variant="translation" color="textMuted">
            {t('onboarding.subtitle')}
          </AppText>
        </Column>
        <Column role="radiogroup" aria-label={t('settings.level')} gap="sm">
          {LEVELS.map((option) => (
            <LevelCard
              key={option}
              level={option}
              isChecked={option === level}
              onPress={() => setLevel(option)}
            />
          ))}
        </Column>
        <Card padding="lg">
          <StepperRow
            label={t('settings.dailyCount')}
            hint={t('onboarding.countHint')}
            value={dailyCount}
            range={DAILY_COUNT_RANGE}
            onChange={setDailyCount}
          />
        </Card>
      </ScrollView>
      <Column gap="sm" style={styles.footer}>
        <Button
          label={t('onboarding.start')}
          onPress={() => updateSettings({ level, dailyCount, onboarded: true })}
        />
        <Row gap="xs" style={styles.privacy}>
          <Icon name="lock-closed" size={13} color="textMuted" />
          <AppText variant="caption" color="textMuted" isScaleLimited style={styles.privacyText}>
            {t('onboarding.privacy')}
          </AppText>
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
  introduction: { paddingHorizontal: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  privacy: { justifyContent: 'center' },
  privacyText: { flexShrink: 1 },
});
