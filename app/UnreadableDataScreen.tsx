import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppDispatch } from '@/hooks/useAppStore';
import { completeLaunch, launchApp } from '@/store/launch/thunks';

export function UnreadableDataScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  return (
    <Column isFlexible style={{ paddingTop: insets.top }}>
      <ScrollContent>
        <EmptyState
          illustration="warning"
          title={t('launch.unreadableTitle')}
          message={t('launch.unreadableMessage')}
          actionLabel={t('common.retry')}
          onAction={() => dispatch(launchApp())}
        >
          <Button
            label={t('launch.continueAnyway')}
            variant="secondary"
            onPress={() => dispatch(completeLaunch())}
          />
        </EmptyState>
      </ScrollContent>
    </Column>
  );
}
