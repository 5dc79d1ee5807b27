import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, type BannerAction } from '@/components/ui/Banner';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { noticeDismissed, type Notice } from '@/store/notices/slice';
import { saveRetried } from '@/store/persistence/records';
import { starAdded } from '@/store/stars/slice';

const NOTICE_DURATION_MS = 7000;

function NoticeBanner({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const dismissTimer = setTimeout(() => dispatch(noticeDismissed()), NOTICE_DURATION_MS);
    return () => clearTimeout(dismissTimer);
  }, [dispatch, notice]);

  function handlePress(): void {
    dispatch(noticeDismissed());
    if (notice.kind === 'starRemoved') dispatch(starAdded(notice.star));
    if (notice.kind === 'saveFailed') dispatch(saveRetried());
  }

  function getAction(): BannerAction {
    if (notice.kind === 'starRemoved') return { label: t('notices.undo'), onPress: handlePress };
    if (notice.kind === 'saveFailed') return { label: t('common.retry'), onPress: handlePress };
    return { label: t('common.close'), icon: 'close', onPress: handlePress };
  }

  return <Banner variant="inverse" message={t(`notices.${notice.kind}`)} action={getAction()} />;
}

/** Floats the current notice `bottomOffset` above its parent's bottom, on the focused screen only. */
export function NoticeBar({ bottomOffset = 0 }: { bottomOffset?: number }): ReactNode {
  const notice = useAppSelector((state) => state.notices.current);
  const isFocused = useIsFocused();
  if (!notice || !isFocused) return null;
  return (
    <View style={[styles.container, { bottom: bottomOffset + SPACING.md }]}>
      <NoticeBanner notice={notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    borderRadius: RADIUS.control,
    boxShadow: SHADOWS.floating,
  },
});
