import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TopicTile } from '@/components/shared/TopicTile';
import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import type { DialogueSummary } from '@/types/content';

export function StarredGroupHeader({ dialogue }: { dialogue: DialogueSummary }): ReactNode {
  return (
    <View style={styles.container}>
      <CardSegment isFirst isLast={false}>
        <Row gap="md" style={styles.row}>
          <TopicTile topic={dialogue.topic} size={32} />
          <AppText variant="label" role="heading" accessibilityLanguage="en" style={styles.title}>
            {dialogue.title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {dialogue.level}
          </AppText>
        </Row>
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: { flex: 1 },
});
