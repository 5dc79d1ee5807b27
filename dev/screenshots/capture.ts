import { test } from '@/dev/browser/fixtures';

import { LIBRARY_SCENARIOS } from './libraryScenarios';
import { PLAYER_SCENARIOS } from './playerScenarios';
import { TODAY_SCENARIOS } from './todayScenarios';

const ANIMATION_WAIT_MS = 650;
const SCENARIOS = { ...TODAY_SCENARIOS, ...PLAYER_SCENARIOS, ...LIBRARY_SCENARIOS };
const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
const VARIANTS = PHONES.flatMap((phone) =>
  ['en', 'ko'].flatMap((locale) =>
    (['light', 'dark'] as const).map((colorScheme) => ({ ...phone, locale, colorScheme })),
  ),
);

for (const { insets, ...options } of VARIANTS) {
  const variantName = `${options.viewport.width}-${options.locale}-${options.colorScheme}`;

  test.describe(variantName, () => {
    test.use(options);

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(scenarioName, async ({ app, context, page }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await runScenario(app, async (stateName) => {
          await page.waitForTimeout(ANIMATION_WAIT_MS);
          await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` });
        });
      });
    }
  });
}
