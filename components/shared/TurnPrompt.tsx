import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconCircle } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';

import { StepProgressBar } from './StepProgressBar';

/** Asks the learner to speak, and shows how much of the pause has passed. */
export function TurnPrompt(): ReactNode {
  const { t } = useTranslation();
  const isRolePlay = useAppSelector((state) => state.playback.mode === 'rolePlay');
  return (
    <Row gap="md" style={styles.prompt}>
      <IconCircle
        icon="chatbubble-ellipses"
        iconSize={18}
        diameter={36}
        fill="accent"
        color="onAccent"
      />
      <Column isFlexible gap="xs">
        <AppText variant="label" color="accentText" isScaleLimited>
          {t(isRolePlay ? 'practice.yourLine' : 'practice.yourTurn')}
        </AppText>
        <StepProgressBar color="accent" />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: MIN_TOUCH_SIZE },
});
