import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { triggerLightHaptic } from '@/services/haptics';
import type { TabParamList } from '@/types/navigation';

import { BrowseScreen } from './BrowseScreen';
import { SettingsScreen } from './SettingsScreen';
import { StarredScreen } from './StarredScreen';
import { TodayScreen } from './TodayScreen';

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = {
  Today: 'sunny',
  Browse: 'library',
  Starred: 'star',
  Settings: 'settings',
} as const;

const Tab = createBottomTabNavigator<TabParamList>();

function renderBlurredBackground(): ReactNode {
  return <BlurView tint="systemThickMaterial" intensity={100} style={StyleSheet.absoluteFill} />;
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: triggerLightHaptic }}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarStyle: { position: 'absolute', height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarBackground: Platform.OS === 'ios' ? renderBlurredBackground : undefined,
        tabBarLabelPosition: 'below-icon',
        tabBarAccessibilityLabel: t(`tabs.${name}`),
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={24}
            color={focused ? 'primary' : 'textMuted'}
          />
        ),
        tabBarLabel: ({ focused }) => (
          <AppText variant="tiny" color={focused ? 'primary' : 'textMuted'} isScaleLimited>
            {t(`tabs.${name}`)}
          </AppText>
        ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Browse" component={BrowseScreen} />
      <Tab.Screen name="Starred" component={StarredScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
