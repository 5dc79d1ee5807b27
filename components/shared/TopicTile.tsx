import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { applyOpacity } from '@/constants/theme';
import { getTopicStyle } from '@/constants/topics';

export function TopicTile({ topic, size }: { topic: string; size: number }): ReactNode {
  const { image, hue } = getTopicStyle(topic);
  const padding = Math.round(size / 6);
  const imageSize = size - 2 * padding;
  return (
    <View style={{ padding, borderRadius: size / 4, backgroundColor: applyOpacity(hue, 0.15) }}>
      <Image source={image} style={{ width: imageSize, height: imageSize }} />
    </View>
  );
}
