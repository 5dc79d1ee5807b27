import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { IconCircle } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SHADOWS, SPACING } from '@/constants/theme';
import { getTopicStyle } from '@/constants/topics';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { selectContinueTarget } from '@/store/progress/selectors';

export function ContinueCard(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { openPlayer } = useAppNavigation();
  const target = useAppSelector(selectContinueTarget);
  if (!target) return null;

  const { dialogue, sentenceIndex } = target;
  return (
    <AppPressable style={styles.card} onPress={() => openPlayer(dialogue.id, sentenceIndex)}>
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.gradient}
      >
        <Row gap="md" style={styles.titleRow}>
          <Column isFlexible gap="sm">
            <AppText variant="captionStrong" color="onSaturated">
              {t('today.continueStudy')}
            </AppText>
            <AppText variant="section" color="onSaturated" accessibilityLanguage="en">
              {dialogue.title}
            </AppText>
          </Column>
          <Image source={getTopicStyle(dialogue.topic).image} style={styles.illustration} />
        </Row>
        <Row gap="lg">
          <Column isFlexible gap="sm">
            <AppText variant="translation" color="onSaturated">
              {t('today.continuePosition', {
                number: sentenceIndex + 1,
                total: dialogue.sentenceCount,
              })}
            </AppText>
            <ProgressBar
              fraction={(sentenceIndex + 1) / dialogue.sentenceCount}
              color="onSaturated"
            />
          </Column>
          <IconCircle
            icon="play"
            iconSize={20}
            diameter={44}
            fill="onSaturated"
            color="gradientEnd"
          />
        </Row>
      </LinearGradient>
    </AppPressable>
  );
}

const CARD_RADIUS = 20;

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, boxShadow: SHADOWS.floating },
  gradient: { gap: SPACING.lg, padding: 18, borderRadius: CARD_RADIUS },
  titleRow: { alignItems: 'flex-start' },
  illustration: { width: 64, height: 64 },
});
