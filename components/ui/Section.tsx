import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Card, CardSegment } from './Card';
import { Column } from './Layout';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="captionStrong" color="textMuted" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

/** A labelled card with a divider between its children. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <Column gap="sm">
      <SectionLabel>{title}</SectionLabel>
      <Card>
        {rows.map((row, index) => (
          <CardSegment key={index} isFirst={index === 0} isLast={index === rows.length - 1}>
            {row}
          </CardSegment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs },
});
