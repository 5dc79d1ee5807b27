import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ToggleChip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectSpeakers } from '@/store/playback/selectors';
import { learnerSpeakerChanged } from '@/store/playback/slice';

import { SpeakerAvatar } from './SpeakerAvatar';

export function RolePicker(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const speakers = useAppSelector(selectSpeakers);
  const learnerSpeaker = useAppSelector((state) => state.playback.learnerSpeaker);
  return (
    <Row gap="sm">
      <AppText variant="captionStrong" color="textMuted" isScaleLimited>
        {t('practice.yourRole')}
      </AppText>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.speakers}
      >
        {speakers.map((speaker) => (
          <ToggleChip
            key={speaker}
            role="radio"
            label={speaker}
            leading={<SpeakerAvatar speaker={speaker} />}
            isChecked={speaker === learnerSpeaker}
            onPress={() => dispatch(learnerSpeakerChanged(speaker))}
          />
        ))}
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  speakers: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.xs },
});
