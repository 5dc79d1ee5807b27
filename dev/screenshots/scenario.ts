import type { PreviewApp } from '@/dev/browser/PreviewApp';

/** Takes a fresh installation through some states, and calls `capture` in each. */
export type Scenario = (
  app: PreviewApp,
  capture: (stateName: string) => Promise<void>,
) => Promise<void>;
