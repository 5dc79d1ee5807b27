import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ILLUSTRATIONS } from '@/constants/illustrations';

interface AllDoneCardProps {
  actionLabel: string;
  onAction: () => void;
}

export function AllDoneCard({ actionLabel, onAction }: AllDoneCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card fill="successTint" padding="lg">
      <Column gap="md">
        <Row gap="md">
          <Image source={ILLUSTRATIONS.celebration} style={styles.illustration} />
          <Column isFlexible>
            <AppText variant="cardTitle" color="success">
              {t('today.allDoneTitle')}
            </AppText>
            <AppText variant="translation" color="textMuted">
              {t('today.allDoneMessage')}
            </AppText>
          </Column>
        </Row>
        <Button label={actionLabel} variant="surface" onPress={onAction} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 52, height: 52 },
});
