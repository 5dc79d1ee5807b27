import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';

interface ScreenTitleProps {
  title: string;
  overline?: string;
  subtitle?: string;
  /** Drawn at the trailing edge. */
  children?: ReactNode;
}

export function ScreenTitle({ title, overline, subtitle, children }: ScreenTitleProps): ReactNode {
  return (
    <Row gap="sm">
      <Column isFlexible style={styles.labels}>
        {overline && (
          <AppText variant="captionStrong" color="textMuted" isScaleLimited>
            {overline}
          </AppText>
        )}
        <AppText variant="screenTitle" role="heading">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="captionStrong" color="textMuted" isScaleLimited>
            {subtitle}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  labels: { paddingLeft: SPACING.xs },
});
