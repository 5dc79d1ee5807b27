import times from 'lodash/times';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Card } from './Card';
import { Column, Row } from './Layout';

const CARD_COUNT = 5;
const PULSE_DURATION_MS = 800;

export function Skeleton({ shape }: { shape: 'dialogue' | 'sentence' }): ReactNode {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().controlFill };
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {times(CARD_COUNT, (cardIndex) => (
        <Card key={cardIndex} padding="lg">
          <Row gap="md">
            {shape === 'dialogue' && <View style={[styles.tile, fill]} />}
            <Column isFlexible gap="md">
              {shape === 'sentence' && <View style={[styles.line, styles.shortLine, fill]} />}
              <View style={[styles.line, fill]} />
              <View style={[styles.line, styles.mediumLine, fill]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  tile: { width: 56, height: 56, borderRadius: RADIUS.button },
  line: { width: '88%', height: 14, borderRadius: RADIUS.full },
  mediumLine: { width: '58%' },
  shortLine: { width: '26%' },
});
