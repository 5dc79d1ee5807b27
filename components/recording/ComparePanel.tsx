import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ButtonPair } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row, SplitRow } from '@/components/ui/Layout';
import { RADIUS } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import {
  selectCanPlay,
  selectClipDurationMs,
  selectPlayingStepKind,
} from '@/store/playback/selectors';
import { playbackStopped } from '@/store/playback/slice';
import { startPlayback } from '@/store/playback/thunks';
import { startRecording } from '@/store/recording/thunks';
import type { Sentence } from '@/types/catalogue';

const TRACKS = {
  original: {
    stepKind: 'sentence',
    nameKey: 'recording.original',
    playKey: 'recording.playOriginal',
    fill: 'primary',
    content: 'onPrimary',
  },
  recording: {
    stepKind: 'recording',
    nameKey: 'practice.you',
    playKey: 'recording.playRecording',
    fill: 'accent',
    content: 'onAccent',
  },
} as const;

interface TrackRowProps {
  scope: keyof typeof TRACKS;
  sentenceIndex: number;
  durationMs: number;
  longestDurationMs: number;
}

function TrackRow({
  scope,
  sentenceIndex,
  durationMs,
  longestDurationMs,
}: TrackRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const track = TRACKS[scope];
  const isPlaying = useAppSelector((state) => selectPlayingStepKind(state) === track.stepKind);
  const canPlay = useAppSelector((state) => selectCanPlay(state, scope));
  return (
    <Row gap="sm">
      <IconButton
        label={t(isPlaying ? 'recording.stopPlayback' : track.playKey)}
        icon={isPlaying ? 'stop' : 'play'}
        iconSize={16}
        diameter={36}
        fill={isPlaying ? track.fill : 'controlFill'}
        color={isPlaying ? track.content : 'text'}
        disabled={!canPlay && !isPlaying}
        onPress={() =>
          isPlaying ? dispatch(playbackStopped()) : dispatch(startPlayback(sentenceIndex, scope))
        }
      />
      <Column isFlexible gap="xs">
        <SplitRow>
          <AppText variant="captionStrong" color="textMuted">
            {t(track.nameKey)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('recording.seconds', { seconds: (durationMs / 1000).toFixed(1) })}
          </AppText>
        </SplitRow>
        <View
          style={[
            styles.bar,
            {
              width: `${(durationMs / longestDurationMs) * 100}%`,
              backgroundColor: colors[track.fill],
            },
          ]}
        />
      </Column>
    </Row>
  );
}

interface ComparePanelProps {
  sentence: Sentence;
  recordingDurationMs: number;
}

export function ComparePanel({ sentence, recordingDurationMs }: ComparePanelProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const clipDurationMs = useAppSelector((state) => selectClipDurationMs(state, sentence));
  const canPlay = useAppSelector(selectCanPlay);
  const trackProps = {
    sentenceIndex: sentence.index,
    longestDurationMs: Math.max(clipDurationMs, recordingDurationMs),
  };
  return (
    <Card padding="md">
      <Column gap="sm">
        <Column>
          <TrackRow {...trackProps} scope="original" durationMs={clipDurationMs} />
          <TrackRow {...trackProps} scope="recording" durationMs={recordingDurationMs} />
        </Column>
        <ButtonPair
          start={{
            label: t('recording.compare'),
            icon: 'swap-horizontal',
            disabled: !canPlay,
            onPress: () => dispatch(startPlayback(sentence.index, 'comparison')),
          }}
          end={{
            label: t('recording.recordAgain'),
            icon: 'mic',
            variant: 'accent',
            onPress: () => dispatch(startRecording()),
          }}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.full },
});
