import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { triggerLightHaptic } from '@/services/haptics';
import { toggleStar } from '@/store/stars/thunks';
import type { Sentence } from '@/types/catalogue';

interface SentenceActionsProps {
  sentence: Sentence;
  onLookup: (sentence: Sentence) => void;
}

export function SentenceActions({ sentence, onLookup }: SentenceActionsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isStarred = useAppSelector((state) => sentence.id in state.stars);

  function handleStarPress(): void {
    triggerLightHaptic();
    dispatch(toggleStar(sentence));
  }

  return (
    <Row style={styles.actions}>
      <IconButton
        role="switch"
        aria-checked={isStarred}
        label={t('player.star')}
        icon={isStarred ? 'star' : 'star-outline'}
        color={isStarred ? 'accent' : 'textMuted'}
        onPress={handleStarPress}
      />
      <IconButton
        label={t('player.lookup')}
        icon="book-outline"
        color="textMuted"
        onPress={() => onLookup(sentence)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: 3, right: SPACING.xs },
});
