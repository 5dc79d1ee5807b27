import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonPair } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectAttempt, selectNextDictationIndex } from '@/store/dictation/selectors';
import { answerRevealed } from '@/store/dictation/slice';
import { advanceDictation, checkAnswer, retryAnswer } from '@/store/dictation/thunks';
import { selectCanPlay } from '@/store/playback/selectors';
import type { Sentence } from '@/types/catalogue';

import { AnswerField } from './AnswerField';

export function DictationPanel({ sentence }: { sentence: Sentence }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status, typedText } = useAppSelector((state) => selectAttempt(state, sentence.index));
  const hasNext = useAppSelector((state) => selectNextDictationIndex(state) !== undefined);
  const canPlay = useAppSelector(selectCanPlay);
  return (
    <Column gap="sm">
      <AnswerField sentence={sentence} />
      {status === 'typing' ? (
        <ButtonPair
          start={{
            label: t('dictation.showAnswer'),
            variant: 'surface',
            onPress: () => dispatch(answerRevealed(sentence.index)),
          }}
          end={{
            label: t('dictation.check'),
            disabled: typedText.trim() === '',
            onPress: () => dispatch(checkAnswer(sentence)),
          }}
        />
      ) : (
        <ButtonPair
          start={{
            label: t('dictation.tryAgain'),
            variant: 'surface',
            onPress: () => dispatch(retryAnswer(sentence.index)),
          }}
          end={{
            label: t(hasNext ? 'dictation.next' : 'dictation.showScore'),
            disabled: hasNext && !canPlay,
            onPress: () => dispatch(advanceDictation()),
          }}
        />
      )}
    </Column>
  );
}
