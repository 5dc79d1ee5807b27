import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import { selectDialoguesById } from '@/store/catalogue/selectors';
import { selectIsAudioAvailable } from '@/store/downloads/selectors';
import { selectCanPlay, selectCurrentSentence } from '@/store/playback/selectors';
import type { RootState } from '@/store/types';
import type { Sentence } from '@/types/catalogue';
import type { DialogueSummary } from '@/types/content';

import type { ResolvedSentences } from './slice';

export interface StarredItem {
  dialogue: DialogueSummary;
  sentence: Sentence;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

type StarredRowStatus = 'idle' | 'playing' | 'turn' | 'failed' | 'unavailable';

const selectResolvedSentences = (state: RootState): ResolvedSentences => state.starred.sentences;

/** Newest first, without the stars of dialogues that the catalogue no longer has. */
const selectVisibleStars = createSelector(
  [(state: RootState) => state.stars, selectDialoguesById],
  (stars, dialoguesById) => {
    const visibleStars = Object.values(stars).filter((star) => dialoguesById.has(star.dialogueId));
    return sortBy(visibleStars, 'createdAt').reverse();
  },
);

export const selectUnresolvedStars = createSelector(
  [selectVisibleStars, selectResolvedSentences],
  (stars, sentences) => stars.filter((star) => sentences[star.sentenceId] === undefined),
);

/** Grouped by dialogue. Groups and their sentences are both ordered newest first. */
export const selectStarredItems = createSelector(
  [selectVisibleStars, selectResolvedSentences, selectDialoguesById],
  (stars, resolvedSentences, dialoguesById): StarredItem[] => {
    const groups = new Map<DialogueSummary, Sentence[]>();
    for (const star of stars) {
      const sentence = resolvedSentences[star.sentenceId];
      const dialogue = dialoguesById.get(star.dialogueId);
      if (sentence && dialogue) groups.set(dialogue, [...(groups.get(dialogue) ?? []), sentence]);
    }
    return [...groups].flatMap(([dialogue, sentences]) =>
      sentences.map((sentence, index) => ({
        dialogue,
        sentence,
        isFirstInGroup: index === 0,
        isLastInGroup: index === sentences.length - 1,
      })),
    );
  },
);

export const selectStarredSentences = createSelector([selectStarredItems], (items) =>
  items.map((item) => item.sentence),
);

/** True while Play all is running, or is paused and able to resume. */
export function selectIsPlayAllActive(state: RootState): boolean {
  const { owner, scope, status } = state.playback;
  if (owner !== 'starred' || scope !== 'dialogue') return false;
  return status === 'playing' || (status === 'paused' && selectCanPlay(state));
}

export function selectStarredRowStatus(state: RootState, sentence: Sentence): StarredRowStatus {
  const { owner, status, step } = state.playback;
  const isCurrent = owner === 'starred' && selectCurrentSentence(state)?.id === sentence.id;
  const isActive = isCurrent && (status === 'playing' || selectIsPlayAllActive(state));
  if (isActive && step) return step.kind === 'turn' ? 'turn' : 'playing';
  if (!selectIsAudioAvailable(state, sentence)) return 'unavailable';
  return isCurrent && status === 'failed' ? 'failed' : 'idle';
}
