import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { SentencePair } from '@/components/shared/SentencePair';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonPair } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Sheet } from '@/components/ui/Sheet';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectMissedSentences } from '@/store/dictation/selectors';
import { scoreClosed } from '@/store/dictation/slice';
import { redoMissedSentences, starMissedSentences } from '@/store/dictation/thunks';
import type { Sentence } from '@/types/catalogue';

function MissedSentences({ sentences }: { sentences: Sentence[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const areAllStarred = useAppSelector((state) =>
    sentences.every((sentence) => sentence.id in state.stars),
  );
  return (
    <>
      <ButtonPair
        start={{
          label: t(areAllStarred ? 'dictation.missedStarred' : 'dictation.starMissed'),
          icon: areAllStarred ? 'star' : 'star-outline',
          variant: 'accent',
          disabled: areAllStarred,
          onPress: () => dispatch(starMissedSentences()),
        }}
        end={{
          label: t('dictation.redoMissed'),
          icon: 'refresh',
          onPress: () => dispatch(redoMissedSentences()),
        }}
      />
      <Column gap="sm">
        {sentences.map((sentence) => (
          <Card key={sentence.id} fill="background" padding="md">
            <SentencePair sentence={sentence} />
          </Card>
        ))}
      </Column>
    </>
  );
}

export function DictationScoreSheet(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector((state) => state.dictation.isScoreOpen);
  const total = useAppSelector((state) => state.playback.sentences.length);
  const missedSentences = useAppSelector(selectMissedSentences);
  const correctCount = total - missedSentences.length;
  const isPerfect = missedSentences.length === 0;

  function closeSheet(): void {
    dispatch(scoreClosed());
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={t('dictation.scoreTitle')}>
      <Column gap="lg">
        <Row gap="lg">
          <ProgressRing
            fraction={correctCount / total}
            diameter={80}
            color={isPerfect ? 'success' : 'primary'}
          >
            <Image
              source={isPerfect ? ILLUSTRATIONS.celebration : ILLUSTRATIONS.target}
              style={styles.illustration}
            />
          </ProgressRing>
          <Column isFlexible gap="xs">
            <AppText variant="section">{t('dictation.score', { correctCount, total })}</AppText>
            <AppText variant="translation" color="textMuted">
              {t(isPerfect ? 'dictation.perfectMessage' : 'dictation.missedMessage')}
            </AppText>
          </Column>
        </Row>
        {isPerfect ? (
          <Button label={t('common.done')} onPress={closeSheet} />
        ) : (
          <MissedSentences sentences={missedSentences} />
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 40, height: 40 },
});
