import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectCanPlay } from '@/store/playback/selectors';
import { startPlayback } from '@/store/playback/thunks';
import { selectSentenceNotes } from '@/store/player/selectors';
import type { ExpressionNote, Sentence } from '@/types/catalogue';

import { MarkedSentence } from './MarkedSentence';
import { SpeakerAvatar } from './SpeakerAvatar';

function NoteList({ notes }: { notes: ExpressionNote[] }): ReactNode {
  const { t } = useTranslation();
  if (notes.length === 0) {
    return (
      <Card fill="background" padding="xl">
        <AppText variant="translation" color="textMuted" isCentered>
          {t('lookup.noNotes')}
        </AppText>
      </Card>
    );
  }
  return (
    <Column gap="md">
      <AppText variant="captionStrong" color="textMuted" role="heading">
        {t('lookup.expressions')}
      </AppText>
      {notes.map((note, index) => (
        <Card key={index} fill="background" padding="lg">
          <Column gap="xs">
            <AppText variant="cardTitle" color="primary" accessibilityLanguage="en">
              {note.phrase}
            </AppText>
            <AppText variant="bodyStrong" accessibilityLanguage="ko">
              {note.meaning}
            </AppText>
            <AppText variant="translation" color="textMuted" accessibilityLanguage="ko">
              {note.explanation}
            </AppText>
          </Column>
        </Card>
      ))}
    </Column>
  );
}

export function LookupSheet({
  sentence,
  ...sheetProps
}: SheetControlProps & { sentence: Sentence }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notes = useAppSelector((state) => selectSentenceNotes(state, sentence.id));
  const canPlay = useAppSelector(selectCanPlay);
  const header = (
    <Row gap="sm">
      <SpeakerAvatar speaker={sentence.speaker} />
      <AppText variant="captionStrong" color="textMuted">
        {sentence.speaker}
      </AppText>
    </Row>
  );

  return (
    <Sheet {...sheetProps} title={t('lookup.title')} header={header}>
      <Column gap="lg">
        <Row gap="md">
          <Column isFlexible gap="xs">
            <MarkedSentence sentence={sentence} />
            <AppText variant="translation" color="textMuted" accessibilityLanguage="ko">
              {sentence.korean}
            </AppText>
          </Column>
          <IconButton
            label={t('player.playSentence')}
            icon="volume-high"
            diameter={44}
            fill="primaryTint"
            color="primary"
            disabled={!canPlay}
            onPress={() => dispatch(startPlayback(sentence.index, 'original'))}
          />
        </Row>
        <NoteList notes={notes} />
      </Column>
    </Sheet>
  );
}
