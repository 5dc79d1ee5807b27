import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { RootNavigation, TabParamList } from '@/types/navigation';

interface AppNavigation {
  openPlayer: (dialogueId: string, sentenceIndex?: number) => void;
  openTab: (tabName: keyof TabParamList) => void;
  openScreen: (screenName: 'Downloads' | 'About') => void;
  goBack: () => void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<RootNavigation>();
  return {
    openPlayer(dialogueId, sentenceIndex) {
      Keyboard.dismiss();
      navigation.navigate('Player', { dialogueId, sentenceIndex });
    },
    openTab: (screen) => navigation.navigate('Tabs', { screen }, { pop: true }),
    openScreen: (screenName) => navigation.navigate(screenName),
    goBack: () => navigation.goBack(),
  };
}
