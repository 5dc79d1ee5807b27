import { writeFileSync } from 'node:fs';

import { collectLicences } from './collectLicences';
import { exportNativeBundles } from './exportNativeBundles';

const OUTPUT_PATH = 'assets/licences.json';

async function buildLicences(): Promise<void> {
  const licences = collectLicences(await exportNativeBundles());
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
  console.log(`Wrote ${licences.length} licences to ${OUTPUT_PATH}`);
}

void buildLicences();
