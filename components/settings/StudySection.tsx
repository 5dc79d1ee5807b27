import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SplitRow } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StepperRow } from '@/components/ui/StepperRow';
import { useSettings } from '@/hooks/useSettings';
import { LEVELS } from '@/types/catalogue';
import { DAILY_COUNT_RANGE } from '@/types/records';

import { ControlRow, SwitchRow } from './SettingsRows';

export function StudySection(): ReactNode {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  return (
    <Section title={t('settings.study')}>
      <ControlRow>
        <SplitRow>
          <AppText>{t('settings.level')}</AppText>
          <View style={styles.levels}>
            <SegmentedControl
              options={LEVELS}
              value={settings.level}
              onChange={(level) => updateSettings({ level })}
            />
          </View>
        </SplitRow>
      </ControlRow>
      <ControlRow>
        <StepperRow
          label={t('settings.dailyCount')}
          value={settings.dailyCount}
          range={DAILY_COUNT_RANGE}
          onChange={(dailyCount) => updateSettings({ dailyCount })}
        />
      </ControlRow>
      <SwitchRow
        label={t('today.continueStudy')}
        isChecked={settings.continueStudy}
        onPress={() => updateSettings({ continueStudy: !settings.continueStudy })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  levels: { width: 200 },
});
