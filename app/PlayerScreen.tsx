import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { DictationScoreSheet } from '@/components/dictation/DictationScoreSheet';
import { PlayerBar } from '@/components/player/PlayerBar';
import { PlayerHeader } from '@/components/player/PlayerHeader';
import { PlayerPlaceholder } from '@/components/player/PlayerPlaceholder';
import { SentenceList } from '@/components/player/SentenceList';
import { NoticeBar } from '@/components/shared/NoticeBar';
import { Column } from '@/components/ui/Layout';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { closeDialogue, openDialogue } from '@/store/player/thunks';
import type { RootStackParamList } from '@/types/navigation';

export function PlayerScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Player'>): ReactNode {
  const { dialogueId, sentenceIndex } = route.params;
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.player.status);

  useLayoutEffect(() => {
    void dispatch(openDialogue(dialogueId, sentenceIndex));
    return () => dispatch(closeDialogue());
  }, [dialogueId, dispatch, sentenceIndex]);

  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <PlayerHeader />
      {status === 'ready' ? (
        <>
          <Column isFlexible>
            <SentenceList dialogueId={dialogueId} />
            <NoticeBar />
          </Column>
          <PlayerBar />
          <DictationScoreSheet />
        </>
      ) : (
        <PlayerPlaceholder
          hasFailed={status === 'failed'}
          onRetry={() => dispatch(openDialogue(dialogueId, sentenceIndex))}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
