import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ButtonPair } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useAppStore';
import { recordingStopRequested, type RecordingBlocker } from '@/store/recording/slice';
import {
  openMicrophoneSettings,
  requestMicrophone,
  startRecording,
} from '@/store/recording/thunks';

const RECOVERY_THUNKS = {
  permissionNeeded: requestMicrophone,
  permissionDenied: openMicrophoneSettings,
  failed: startRecording,
};

/** Explains why recording did not start, and offers the next step. */
export function RecordingBlockerPanel({ blocker }: { blocker: RecordingBlocker }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const message = t(`recording.blockers.${blocker}.message`);
  useAnnouncement(message);
  return (
    <Card padding="md">
      <Column gap="md">
        <Row gap="md">
          <IconCircle
            icon={blocker === 'permissionNeeded' ? 'mic' : 'mic-off'}
            fill="accentTint"
            color="accentText"
          />
          <Column isFlexible>
            <AppText variant="translation">{message}</AppText>
          </Column>
        </Row>
        <ButtonPair
          start={{
            label: t('recording.notNow'),
            variant: 'secondary',
            onPress: () => dispatch(recordingStopRequested()),
          }}
          end={{
            label: t(`recording.blockers.${blocker}.action`),
            onPress: () => dispatch(RECOVERY_THUNKS[blocker]()),
          }}
        />
      </Column>
    </Card>
  );
}
