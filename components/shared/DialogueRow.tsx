import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import type { DialogueSummary } from '@/types/content';

import { CompletedMark } from './CompletedMark';
import { TopicTile } from './TopicTile';

interface DialogueRowProps {
  dialogue: DialogueSummary;
  /** Replaces the topic and sentence count. */
  details?: string;
  /** A control that replaces the completed mark and the chevron. */
  action?: ReactNode;
}

/** A list row that opens its dialogue in the Player. */
export function DialogueRow({ dialogue, details, action }: DialogueRowProps): ReactNode {
  const { t } = useTranslation();
  const { openPlayer } = useAppNavigation();
  const { formatDate, formatDialogueDetails } = useFormatters();
  const download = useAppSelector((state) => state.downloads.records[dialogue.id]);
  return (
    <Row style={styles.row}>
      <AppPressable style={styles.content} onPress={() => openPlayer(dialogue.id)}>
        <TopicTile topic={dialogue.topic} size={48} />
        <Column isFlexible>
          <AppText variant="bodyStrong" accessibilityLanguage="en">
            {dialogue.title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {details ?? formatDialogueDetails(dialogue)}
          </AppText>
          {download?.state === 'done' && (
            <Row gap="xs">
              <Icon name="arrow-down-circle" size={14} color="primary" />
              <AppText variant="caption" color="primary" style={styles.downloadDate}>
                {t('downloads.downloadedOn', { date: formatDate(download.downloadedAt) })}
              </AppText>
            </Row>
          )}
        </Column>
        {!action && (
          <Row gap="xs">
            <CompletedMark dialogueId={dialogue.id} />
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </Row>
        )}
      </AppPressable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  downloadDate: { flex: 1 },
});
