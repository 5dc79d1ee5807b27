import times from 'lodash/times';
import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row, SplitRow } from '@/components/ui/Layout';
import { RADIUS } from '@/constants/theme';
import { getRecordingLimitMs } from '@/domain/recordingLimit';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { LEVEL_HISTORY_LENGTH, recordingStopRequested } from '@/store/recording/slice';
import type { Sentence } from '@/types/catalogue';

const METER_HEIGHT = 32;
const BAR_WIDTH = 4;

function formatElapsedTime(durationMs: number): string {
  return moment.utc(durationMs).format('m:ss');
}

export function RecordingMeter({ sentence }: { sentence: Sentence }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { elapsedMs, levels } = useAppSelector((state) => state.recording);
  return (
    <Card padding="md">
      <Row gap="md">
        <Column isFlexible gap="xs">
          <SplitRow>
            <AppText variant="label" color="accentText">
              {t('recording.recording')}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {formatElapsedTime(elapsedMs)} /{' '}
              {formatElapsedTime(getRecordingLimitMs(sentence.durationMs))}
            </AppText>
          </SplitRow>
          <Row
            accessible
            role="progressbar"
            aria-label={t('recording.level')}
            aria-valuenow={Math.round((levels.at(-1) ?? 0) * 100)}
            style={styles.meter}
          >
            {times(LEVEL_HISTORY_LENGTH, (index) => {
              const level = levels.at(index - LEVEL_HISTORY_LENGTH) ?? 0;
              return (
                <View
                  key={index}
                  style={[
                    styles.bar,
                    { height: level * METER_HEIGHT, backgroundColor: colors.accent },
                  ]}
                />
              );
            })}
          </Row>
        </Column>
        <IconButton
          label={t('recording.stop')}
          icon="stop"
          iconSize={18}
          diameter={48}
          fill="accent"
          color="onAccent"
          onPress={() => dispatch(recordingStopRequested())}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  meter: { justifyContent: 'space-between', height: METER_HEIGHT },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: RADIUS.full },
});
