import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenTitle } from '@/components/shared/ScreenTitle';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCompletedPickCount, selectTodayPicks } from '@/store/dailyPlan/selectors';

function DayProgressRing(): ReactNode {
  const { t } = useTranslation();
  const total = useAppSelector((state) => selectTodayPicks(state).length);
  const completedCount = useAppSelector(selectCompletedPickCount);
  const isDone = completedCount === total;
  if (total === 0) return null;
  return (
    <View accessible role="progressbar" aria-label={t('today.progress', { completedCount, total })}>
      <ProgressRing
        fraction={completedCount / total}
        diameter={52}
        color={isDone ? 'success' : 'accent'}
      >
        {isDone ? (
          <Icon name="checkmark" size={24} color="success" />
        ) : (
          <AppText variant="label" allowFontScaling={false}>
            {completedCount}/{total}
          </AppText>
        )}
      </ProgressRing>
    </View>
  );
}

export function TodayHeader(): ReactNode {
  const { t, i18n } = useTranslation();
  const { localDate, dayPeriod } = useAppSelector((state) => state.device);
  return (
    <ScreenTitle
      overline={moment(localDate).locale(i18n.language).format(t('dateFormats.weekday'))}
      title={t(`today.${dayPeriod}`)}
    >
      <DayProgressRing />
    </ScreenTitle>
  );
}
