import type { NavigationProp, NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Today: undefined;
  Browse: undefined;
  Starred: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  Player: { dialogueId: string; sentenceIndex?: number };
  Downloads: undefined;
  About: undefined;
};

export type RootNavigation = NavigationProp<RootStackParamList>;
