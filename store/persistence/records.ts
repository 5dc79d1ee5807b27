import { createAction } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/services/storage';
import {
  dailyPlanSchema,
  downloadSchema,
  installationSchema,
  progressSchema,
  settingsSchema,
  starSchema,
  type DailyPlan,
  type Download,
  type Installation,
  type Progress,
  type Settings,
  type Star,
} from '@/types/records';

import { readRecord, type StoredRecord } from './recordStorage';

interface StoredRecords {
  installation: StoredRecord<Installation>;
  /** One row a setting, so that an invalid value resets only itself. */
  settings: StoredRecord<Partial<Settings>>;
  dailyPlan: StoredRecord<DailyPlan>;
  progress: StoredRecord<Progress>;
  stars: StoredRecord<Star>;
  downloads: StoredRecord<Download>;
}

const settingRowSchema = settingsSchema.partial();

export const recordsLoaded = createAction<StoredRecords>('persistence/recordsLoaded');
export const saveRetried = createAction('persistence/saveRetried');

export async function readRecords(storage: KeyValueStorage): Promise<StoredRecords> {
  const [installation, settings, dailyPlan, progress, stars, downloads] = await Promise.all([
    readRecord(storage, 'installation', installationSchema),
    readRecord(storage, 'settings', settingRowSchema),
    readRecord(storage, 'dailyPlan', dailyPlanSchema),
    readRecord(storage, 'progress', progressSchema),
    readRecord(storage, 'stars', starSchema),
    readRecord(storage, 'downloads', downloadSchema),
  ]);
  return { installation, settings, dailyPlan, progress, stars, downloads };
}
