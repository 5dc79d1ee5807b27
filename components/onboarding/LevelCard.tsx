import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { RadioMark } from '@/components/ui/RadioMark';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { Level } from '@/types/catalogue';

interface LevelCardProps {
  level: Level;
  isChecked: boolean;
  onPress: () => void;
}

export function LevelCard({ level, isChecked, onPress }: LevelCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <AppPressable role="radio" aria-checked={isChecked} onPress={onPress}>
      <Card
        fill={isChecked ? 'primaryTint' : 'card'}
        style={[styles.card, { borderColor: isChecked ? colors.primary : colors.card }]}
      >
        <View
          style={[
            styles.badge,
            { backgroundColor: isChecked ? colors.primary : colors.controlFill },
          ]}
        >
          <AppText variant="cardTitle" color={isChecked ? 'onPrimary' : 'text'} isScaleLimited>
            {level}
          </AppText>
        </View>
        <Column isFlexible>
          <AppText variant="cardTitle" isScaleLimited>
            {t(`levels.${level}.name`)}
          </AppText>
          <AppText variant="caption" color="textMuted" isScaleLimited>
            {t(`levels.${level}.description`)}
          </AppText>
        </Column>
        <RadioMark isChecked={isChecked} />
      </Card>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderWidth: 2,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 46,
    height: 46,
    borderRadius: RADIUS.control,
  },
});
