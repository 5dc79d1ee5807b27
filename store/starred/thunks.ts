import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';

import { loadDialogueContents } from '@/store/catalogue/thunks';
import { selectIsAudioAvailable } from '@/store/downloads/selectors';
import { createIdMap } from '@/store/idMap';
import { queueLoaded } from '@/store/playback/slice';
import { startPlayback } from '@/store/playback/thunks';
import type { AppThunk } from '@/store/types';

import { selectStarredSentences, selectUnresolvedStars } from './selectors';
import { starredLoadSettled, starredSentencesLoaded, type ResolvedSentences } from './slice';

export function loadStarredSentences(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const stars = selectUnresolvedStars(getState());
    const contents = await dispatch(
      loadDialogueContents(uniq(stars.map((star) => star.dialogueId))),
    );
    const resolvedStars = stars.filter((star) => contents.has(star.dialogueId));
    const sentences: ResolvedSentences = createIdMap();
    for (const { dialogueId, sentenceId } of resolvedStars) {
      sentences[sentenceId] =
        contents.get(dialogueId)?.sentences.find(({ id }) => id === sentenceId) ?? null;
    }
    if (resolvedStars.length > 0) dispatch(starredSentencesLoaded(sentences));
    // A star whose dialogue left the catalogue during the read is hidden, which is no failure.
    const failedStars = intersection(stars, selectUnresolvedStars(getState()));
    dispatch(starredLoadSettled({ hasFailed: failedStars.length > 0 }));
  };
}

/** Plays `sentenceId` alone or, without it, every available sentence with a speaking pause. */
export function playStarred(title: string, sentenceId?: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const sentences = selectStarredSentences(state).filter(
      (sentence) =>
        (sentenceId === undefined || sentence.id === sentenceId) &&
        selectIsAudioAvailable(state, sentence),
    );
    dispatch(
      queueLoaded({
        owner: 'starred',
        title,
        sentences,
        currentIndex: 0,
        mode: 'shadow',
        speed: state.settings.defaultSpeed,
      }),
    );
    dispatch(startPlayback(0, sentenceId === undefined ? 'dialogue' : 'original'));
  };
}
