import type { ReactNode } from 'react';

import { DictationPanel } from '@/components/dictation/DictationPanel';
import { RecordingControls } from '@/components/recording/RecordingControls';
import { TurnPrompt } from '@/components/shared/TurnPrompt';
import { useAppSelector } from '@/hooks/useAppStore';
import type { Sentence } from '@/types/catalogue';

/** The controls below the current sentence. */
export function SentenceControls({ sentence }: { sentence: Sentence }): ReactNode {
  const isDictation = useAppSelector((state) => state.playback.mode === 'dictation');
  const isLearnerTurn = useAppSelector((state) => state.playback.step?.kind === 'turn');
  if (isDictation) return <DictationPanel sentence={sentence} />;
  return isLearnerTurn ? <TurnPrompt /> : <RecordingControls sentence={sentence} />;
}
