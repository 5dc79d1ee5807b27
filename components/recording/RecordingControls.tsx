import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepProgressBar } from '@/components/shared/StepProgressBar';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectCanPlay } from '@/store/playback/selectors';
import { startRecording } from '@/store/recording/thunks';
import type { Sentence } from '@/types/catalogue';

import { ComparePanel } from './ComparePanel';
import { RecordingBlockerPanel } from './RecordingBlockerPanel';
import { RecordingMeter } from './RecordingMeter';

export function RecordingControls({ sentence }: { sentence: Sentence }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.recording.status);
  const recording = useAppSelector((state) => state.recording.recordings[sentence.id]);
  const canPlay = useAppSelector(selectCanPlay);

  if (status === 'recording' || status === 'stopping') {
    return <RecordingMeter sentence={sentence} />;
  }
  if (status !== 'idle') return <RecordingBlockerPanel blocker={status} />;
  if (recording) {
    return <ComparePanel sentence={sentence} recordingDurationMs={recording.durationMs} />;
  }
  return (
    <Row gap="md">
      <Column isFlexible>
        <StepProgressBar color="primary" />
      </Column>
      <Chip
        label={t('recording.record')}
        variant="surface"
        leading={<Icon name="mic" size={16} color="accentText" />}
        disabled={!canPlay}
        onPress={() => dispatch(startRecording())}
      />
    </Row>
  );
}
