import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectIsBlockedOffline } from '@/store/playback/selectors';
import { retryPlayback } from '@/store/playback/thunks';
import { modeExplained } from '@/store/settings/slice';

/** Shows the offline message, a playback error or a mode's first-use hint, in that priority. */
export function PlayerBanner(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isBlockedOffline = useAppSelector(selectIsBlockedOffline);
  const hasFailed = useAppSelector((state) => state.playback.status === 'failed');
  const mode = useAppSelector((state) => state.playback.mode);
  const isModeExplained = useAppSelector((state) => state.settings.explainedModes.includes(mode));

  if (isBlockedOffline) {
    return <Banner variant="warning" icon="cloud-offline" message={t('player.offline')} />;
  }
  if (hasFailed) {
    return (
      <Banner
        variant="error"
        icon="alert-circle"
        message={t('player.playbackFailed')}
        action={{ label: t('common.retry'), onPress: () => dispatch(retryPlayback()) }}
      />
    );
  }
  if (isModeExplained) return null;
  return (
    <Banner
      variant="info"
      message={t(`player.modeHints.${mode}`)}
      action={{
        label: t('player.dismissHint'),
        icon: 'close',
        onPress: () => dispatch(modeExplained(mode)),
      }}
    />
  );
}
