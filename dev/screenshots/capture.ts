import { test } from '@/dev/browser/fixtures';

import { emulateFontScale } from './largeText';
import { LIBRARY_SCENARIOS } from './libraryScenarios';
import { PLAYER_SCENARIOS } from './playerScenarios';
import { TODAY_SCENARIOS } from './todayScenarios';

const ANIMATION_WAIT_MS = 800;
const SCENARIOS = { ...TODAY_SCENARIOS, ...PLAYER_SCENARIOS, ...LIBRARY_SCENARIOS };
const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VARIANTS = [
  ...[REGULAR_PHONE, SMALL_PHONE].flatMap((phone) =>
    ['en', 'ko'].flatMap((locale) =>
      COLOR_SCHEMES.map((colorScheme) => ({ ...phone, locale, colorScheme, fontScale: 1 })),
    ),
  ),
  { ...SMALL_PHONE, locale: 'en', colorScheme: 'light', fontScale: 2 } as const,
];

for (const { insets, fontScale, ...options } of VARIANTS) {
  const isTextScaled = fontScale !== 1;
  const variantName = `${options.viewport.width}-${options.locale}-${isTextScaled ? 'large-text' : options.colorScheme}`;

  test.describe(variantName, () => {
    test.use(options);

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(scenarioName, async ({ app, context, page }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        if (isTextScaled) await emulateFontScale(page, fontScale);
        await runScenario(app, async (stateName) => {
          await page.waitForTimeout(ANIMATION_WAIT_MS);
          await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` });
        });
      });
    }
  });
}
