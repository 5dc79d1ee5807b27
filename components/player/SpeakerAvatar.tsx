import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPEAKER_COLORS } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSpeakers } from '@/store/playback/selectors';

export function SpeakerAvatar({ speaker }: { speaker: string }): ReactNode {
  const speakerIndex = useAppSelector((state) => selectSpeakers(state).indexOf(speaker));
  const [initial] = speaker.toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { backgroundColor: SPEAKER_COLORS[speakerIndex % SPEAKER_COLORS.length] },
      ]}
    >
      <AppText variant="tiny" color="onSaturated" allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: RADIUS.full,
  },
});
