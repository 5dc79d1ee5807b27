import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '@/components/shared/BackHeader';
import { DownloadChip } from '@/components/shared/DownloadChip';
import { ToggleChip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row, SplitRow } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useSheet } from '@/hooks/useSheet';
import { visibilityToggled, type TextVisibility } from '@/store/player/slice';

import { PracticeOptionsSheet } from './PracticeOptionsSheet';

function VisibilityToggle({ field }: { field: keyof TextVisibility }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector((state) => state.player.visibility[field]);
  return (
    <ToggleChip
      role="switch"
      label={t(`player.${field}`)}
      icon={isVisible ? 'eye' : 'eye-off-outline'}
      isChecked={isVisible}
      onPress={() => dispatch(visibilityToggled(field))}
    />
  );
}

function PracticeOptionsButton(): ReactNode {
  const { t } = useTranslation();
  const optionsSheet = useSheet();
  return (
    <>
      <IconButton
        label={t('practice.options')}
        icon="options-outline"
        iconSize={24}
        onPress={optionsSheet.open}
      />
      <PracticeOptionsSheet {...optionsSheet.props} />
    </>
  );
}

/** Memoized, because the header re-renders for every sentence. */
const HeaderControls = memo(function HeaderControls({
  dialogueId,
}: {
  dialogueId: string;
}): ReactNode {
  if (useIsKeyboardVisible()) return null;
  return (
    <SplitRow style={styles.controls}>
      <Row gap="sm">
        <VisibilityToggle field="english" />
        <VisibilityToggle field="translation" />
      </Row>
      <DownloadChip dialogueIds={[dialogueId]} />
    </SplitRow>
  );
});

export function PlayerHeader(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatTopic } = useFormatters();
  const dialogue = useAppSelector((state) => state.player.dialogue);
  const sentenceNumber = useAppSelector((state) =>
    state.player.status === 'ready' ? state.playback.currentIndex + 1 : 0,
  );
  if (!dialogue) return <BackHeader title="" />;

  const position =
    sentenceNumber > 0 &&
    t('common.position', { number: sentenceNumber, total: dialogue.sentenceCount });
  return (
    <View style={{ backgroundColor: colors.card }}>
      <BackHeader
        title={dialogue.title}
        subtitle={compact([dialogue.level, formatTopic(dialogue.topic), position]).join(' · ')}
      >
        <PracticeOptionsButton />
      </BackHeader>
      <HeaderControls dialogueId={dialogue.id} />
      <ProgressBar fraction={sentenceNumber / dialogue.sentenceCount} height={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingTop: 2, paddingBottom: 6 },
});
