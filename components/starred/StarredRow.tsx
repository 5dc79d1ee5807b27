import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SentencePair } from '@/components/shared/SentencePair';
import { TurnPrompt } from '@/components/shared/TurnPrompt';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { triggerLightHaptic } from '@/services/haptics';
import { playbackStopped } from '@/store/playback/slice';
import { selectStarredRowStatus } from '@/store/starred/selectors';
import { playStarred } from '@/store/starred/thunks';
import { removeStarWithUndo } from '@/store/stars/thunks';
import type { Sentence } from '@/types/catalogue';

export function StarredRow({ sentence }: { sentence: Sentence }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openPlayer } = useAppNavigation();
  const status = useAppSelector((state) => selectStarredRowStatus(state, sentence));
  const isActive = status === 'playing' || status === 'turn';

  function handleUnstar(): void {
    triggerLightHaptic();
    dispatch(removeStarWithUndo(sentence.id));
  }

  return (
    <Column testID="starred-row" gap="sm" style={styles.row}>
      <Row>
        <IconButton
          label={t(isActive ? 'starred.stop' : 'player.playSentence')}
          icon={isActive ? 'stop' : 'play'}
          iconSize={18}
          fill={isActive ? 'primary' : 'primaryTint'}
          color={isActive ? 'onPrimary' : 'primary'}
          disabled={status === 'unavailable'}
          onPress={() =>
            isActive
              ? dispatch(playbackStopped())
              : dispatch(playStarred(t('tabs.Starred'), sentence.id))
          }
        />
        <AppPressable
          accessibilityHint={t('starred.openHint')}
          style={styles.texts}
          onPress={() => openPlayer(sentence.dialogueId, sentence.index)}
        >
          <SentencePair sentence={sentence} />
          {status === 'unavailable' && (
            <AppText variant="captionStrong" color="accentText">
              {t('starred.unavailableOffline')}
            </AppText>
          )}
          {status === 'failed' && (
            <AppText variant="captionStrong" color="error">
              {t('player.playbackFailed')}
            </AppText>
          )}
        </AppPressable>
        <IconButton
          label={t('starred.unstar')}
          icon="star"
          color="accent"
          style={styles.star}
          onPress={handleUnstar}
        />
      </Row>
      {status === 'turn' && (
        <Card fill="accentTint" padding="sm">
          <TurnPrompt />
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  texts: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.md },
  star: { marginRight: -SPACING.sm },
});
