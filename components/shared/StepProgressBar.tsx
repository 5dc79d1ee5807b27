import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ColorName } from '@/constants/theme';
import { useStepProgress } from '@/hooks/useStepProgress';

export function StepProgressBar({ color }: { color: ColorName }): ReactNode {
  const progress = useStepProgress();
  return <ProgressBar fraction={progress} color={color} />;
}
