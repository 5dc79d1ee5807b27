import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompletedMark } from '@/components/shared/CompletedMark';
import { TopicTile } from '@/components/shared/TopicTile';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row, SplitRow } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import { triggerLightHaptic } from '@/services/haptics';
import { selectHasPickCandidate, type TodayPick } from '@/store/dailyPlan/selectors';
import { replacePick } from '@/store/dailyPlan/thunks';

function SelectNewChip({ pick }: { pick: TodayPick }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasCandidate = useAppSelector(selectHasPickCandidate);

  function handlePress(): void {
    triggerLightHaptic();
    dispatch(replacePick(pick.slot));
  }

  if (!hasCandidate && !pick.isReplaced) {
    return <Chip label={t('today.noCandidate')} disabled style={styles.readable} />;
  }
  return (
    <Chip
      label={t('today.selectNew')}
      icon="shuffle"
      variant="filled"
      disabled={pick.isReplaced}
      onPress={handlePress}
    />
  );
}

export function PickCard({ pick }: { pick: TodayPick }): ReactNode {
  const colors = useColors();
  const { openPlayer } = useAppNavigation();
  const { formatDialogueDetails } = useFormatters();
  const { dialogue } = pick;
  return (
    <Card testID="pick-card">
      <AppPressable style={styles.summary} onPress={() => openPlayer(dialogue.id)}>
        <TopicTile topic={dialogue.topic} size={56} />
        <Column isFlexible>
          <AppText variant="cardTitle" accessibilityLanguage="en" testID="pick-title">
            {dialogue.title}
          </AppText>
          <AppText
            variant="translation"
            color="textMuted"
            numberOfLines={1}
            accessibilityLanguage="en"
          >
            “{dialogue.previewText}”
          </AppText>
        </Column>
        <CompletedMark dialogueId={dialogue.id} />
      </AppPressable>
      <SplitRow style={styles.footer}>
        <Row style={styles.details}>
          <View style={[styles.levelBadge, { backgroundColor: colors.primaryTint }]}>
            <AppText variant="captionStrong" color="primary" isScaleLimited>
              {dialogue.level}
            </AppText>
          </View>
          <AppText variant="caption" color="textMuted" isScaleLimited style={styles.detailsText}>
            {formatDialogueDetails(dialogue)}
          </AppText>
        </Row>
        <SelectNewChip pick={pick} />
      </SplitRow>
    </Card>
  );
}

const CARD_PADDING = 14;

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: CARD_PADDING,
    paddingBottom: 2,
  },
  footer: { columnGap: 2, paddingHorizontal: CARD_PADDING, paddingBottom: 6 },
  details: { gap: 6, flexGrow: 1, flexBasis: 124, paddingVertical: SPACING.xs },
  detailsText: { flex: 1 },
  levelBadge: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: 6 },
  readable: { opacity: 1 },
});
