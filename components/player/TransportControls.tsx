import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SpeedSheet } from '@/components/shared/SpeedSheet';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { formatSpeed } from '@/domain/formatting';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useSheet } from '@/hooks/useSheet';
import { selectCanPlay, selectIsPlaying } from '@/store/playback/selectors';
import { repeatModeCycled, speedChanged } from '@/store/playback/slice';
import { skipSentence, togglePlayback } from '@/store/playback/thunks';

function SpeedButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const speedSheet = useSheet();
  const speed = useAppSelector((state) => state.playback.speed);
  return (
    <>
      <AppPressable
        aria-label={`${t('player.speed')} ${formatSpeed(speed)}`}
        style={styles.sideButton}
        onPress={speedSheet.open}
      >
        <AppText variant="cardTitle" isScaleLimited>
          {formatSpeed(speed)}
        </AppText>
        <AppText variant="tiny" color="textMuted" isScaleLimited>
          {t('player.speed')}
        </AppText>
      </AppPressable>
      <SpeedSheet
        {...speedSheet.props}
        title={t('player.speed')}
        value={speed}
        onChange={(newSpeed) => dispatch(speedChanged(newSpeed))}
      />
    </>
  );
}

function RepeatButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const repeatMode = useAppSelector((state) => state.playback.repeatMode);
  const isOff = repeatMode === 'off';
  return (
    <AppPressable
      aria-label={t(`player.repeatDescriptions.${repeatMode}`)}
      style={styles.sideButton}
      onPress={() => dispatch(repeatModeCycled())}
    >
      <Icon name="repeat" color={isOff ? 'text' : 'primary'} />
      <AppText variant="tiny" color={isOff ? 'textMuted' : 'primary'} isCentered isScaleLimited>
        {t(`player.repeatLabels.${repeatMode}`)}
      </AppText>
    </AppPressable>
  );
}

export function TransportControls(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsPlaying);
  const canPlay = useAppSelector(selectCanPlay);
  const isDictation = useAppSelector((state) => state.playback.mode === 'dictation');
  const isFirst = useAppSelector(({ playback }) => playback.currentIndex === 0);
  const isLast = useAppSelector(
    ({ playback }) => playback.currentIndex === playback.sentences.length - 1,
  );
  const playLabel = t(isDictation ? 'player.playSentence' : 'player.playAll');

  return (
    <Row style={styles.transport}>
      <SpeedButton />
      <IconButton
        label={t('player.previous')}
        icon="play-skip-back"
        iconSize={26}
        disabled={!canPlay || isFirst}
        onPress={() => dispatch(skipSentence(-1))}
      />
      <IconButton
        label={isPlaying ? t('player.pause') : playLabel}
        icon={isPlaying ? 'pause' : 'play'}
        iconSize={30}
        diameter={64}
        fill="primary"
        color="onPrimary"
        disabled={!canPlay && !isPlaying}
        onPress={() => dispatch(togglePlayback())}
      />
      <IconButton
        label={t('player.next')}
        icon="play-skip-forward"
        iconSize={26}
        disabled={!canPlay || isLast}
        onPress={() => dispatch(skipSentence(1))}
      />
      <RepeatButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  transport: { justifyContent: 'space-between' },
  sideButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    minHeight: MIN_TOUCH_SIZE,
  },
});
