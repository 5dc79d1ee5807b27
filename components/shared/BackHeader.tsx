import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface BackHeaderProps {
  title: string;
  subtitle?: string;
  /** Drawn at the trailing edge. */
  children?: ReactNode;
}

export function BackHeader({ title, subtitle, children }: BackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Row style={{ paddingTop: insets.top + SPACING.xs, paddingHorizontal: SPACING.xs }}>
      <IconButton label={t('common.back')} icon="chevron-back" iconSize={26} onPress={goBack} />
      <Column isFlexible>
        <AppText variant="cardTitle" role="heading" isScaleLimited numberOfLines={2}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textMuted" isScaleLimited>
            {subtitle}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}
