import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { switchMode } from '@/store/player/thunks';
import { PRACTICE_MODES } from '@/types/practice';

import { PlayerBanner } from './PlayerBanner';
import { RolePicker } from './RolePicker';
import { TransportControls } from './TransportControls';

/** Hidden while the keyboard is visible; the dictation field has its own replay button. */
export function PlayerBar(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const mode = useAppSelector((state) => state.playback.mode);
  if (useIsKeyboardVisible()) return null;

  return (
    <Column
      gap="sm"
      style={[
        styles.bar,
        { backgroundColor: colors.card, paddingBottom: Math.max(insets.bottom, SPACING.md) },
      ]}
    >
      <PlayerBanner />
      {mode === 'rolePlay' && <RolePicker />}
      <SegmentedControl
        options={PRACTICE_MODES}
        value={mode}
        getLabel={(option) => t(`player.modes.${option}`)}
        onChange={(newMode) => dispatch(switchMode(newMode))}
      />
      <TransportControls />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHADOWS.bottomBar,
  },
});
