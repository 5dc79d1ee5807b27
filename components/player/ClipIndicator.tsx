import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';

/** Most clips load sooner than this, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 300;

function DelayedSpinner(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
}

/** Shows whether the current clip is still loading or is audible. */
export function ClipIndicator(): ReactNode {
  const isLoading = useAppSelector((state) => state.playback.stepDurationMs === null);
  return isLoading ? <DelayedSpinner /> : <Icon name="volume-high" size={16} color="primary" />;
}
