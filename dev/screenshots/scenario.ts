import type { PreviewApp } from '@/dev/browser/PreviewApp';

export const SAMPLE_TITLE = 'A mix-up at the café';

/** Takes a fresh installation through some states, and calls `capture` in each. */
export type Scenario = (
  app: PreviewApp,
  capture: (stateName: string) => Promise<void>,
) => Promise<void>;
