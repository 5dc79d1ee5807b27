import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsCompleted } from '@/store/progress/selectors';

export function CompletedMark({ dialogueId }: { dialogueId: string }): ReactNode {
  const { t } = useTranslation();
  const isCompleted = useAppSelector((state) => selectIsCompleted(state, dialogueId));
  return (
    isCompleted && (
      <Icon name="checkmark-circle" size={24} color="success" label={t('common.completed')} />
    )
  );
}
