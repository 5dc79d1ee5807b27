import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenTitle } from '@/components/shared/ScreenTitle';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectIsAudioAvailable } from '@/store/downloads/selectors';
import { selectIsPlaying } from '@/store/playback/selectors';
import { togglePlayback } from '@/store/playback/thunks';
import { selectIsPlayAllActive, selectStarredSentences } from '@/store/starred/selectors';
import { loadStarredSentences, playStarred } from '@/store/starred/thunks';

function PlayAllButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isActive = useAppSelector(selectIsPlayAllActive);
  const isPlaying = useAppSelector((state) => isActive && selectIsPlaying(state));
  const hasAudio = useAppSelector((state) =>
    selectStarredSentences(state).some((sentence) => selectIsAudioAvailable(state, sentence)),
  );
  const playLabel = t(isActive ? 'starred.resume' : 'starred.playAll');
  return (
    <Button
      label={isPlaying ? t('player.pause') : playLabel}
      icon={isPlaying ? 'pause' : 'play'}
      disabled={!hasAudio && !isPlaying}
      style={styles.playAll}
      onPress={() => dispatch(isActive ? togglePlayback() : playStarred(t('tabs.Starred')))}
    />
  );
}

export function StarredHeader(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector((state) => selectStarredSentences(state).length);
  const hasLoadFailed = useAppSelector((state) => state.starred.hasLoadFailed);
  return (
    <Column gap="md">
      <ScreenTitle title={t('tabs.Starred')} subtitle={t('common.sentenceCount', { count })}>
        <PlayAllButton />
      </ScreenTitle>
      {hasLoadFailed && (
        <Banner
          variant="error"
          icon="alert-circle"
          message={t('starred.loadFailed')}
          action={{ label: t('common.retry'), onPress: () => dispatch(loadStarredSentences()) }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  playAll: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.full },
});
