import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AllDoneCard } from '@/components/shared/AllDoneCard';
import { DialogueRow } from '@/components/shared/DialogueRow';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { triggerLightHaptic } from '@/services/haptics';
import { selectNextPick } from '@/store/dailyPlan/selectors';
import { selectIsCompleted } from '@/store/progress/selectors';
import { toggleCompletion } from '@/store/progress/thunks';

function NextPickOffer(): ReactNode {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const nextPick = useAppSelector(selectNextPick);
  if (!nextPick) {
    return <AllDoneCard actionLabel={t('player.backToToday')} onAction={() => openTab('Today')} />;
  }
  return (
    <Section title={t('player.upNext')}>
      <DialogueRow dialogue={nextPick} />
    </Section>
  );
}

interface CompletionFooterProps {
  dialogueId: string;
  /** Called once the offer that follows a press of Mark complete has been laid out. */
  onOfferShown: () => void;
}

export function CompletionFooter({ dialogueId, onOfferShown }: CompletionFooterProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCompleted = useAppSelector((state) => selectIsCompleted(state, dialogueId));
  const [wasPressed, setWasPressed] = useState(false);

  function handlePress(): void {
    triggerLightHaptic();
    setWasPressed(true);
    dispatch(toggleCompletion(dialogueId));
  }

  return (
    <Column gap="lg" style={styles.footer}>
      <Button
        label={t(isCompleted ? 'common.completed' : 'player.markComplete')}
        icon={isCompleted ? 'checkmark-circle' : 'checkmark'}
        variant={isCompleted ? 'success' : 'primary'}
        onPress={handlePress}
      />
      {isCompleted && (
        <Column onLayout={wasPressed ? onOfferShown : undefined}>
          <NextPickOffer />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.md },
});
