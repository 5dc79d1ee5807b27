import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { applyOpacity, SPEAKER_COLORS, THEME_COLORS } from './theme';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'card', 'primaryTint', 'accentTint', 'successTint'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'controlFill', 'selectedSegment'],
  textMuted: [...SURFACES, 'controlFill'],
  primary: SURFACES,
  accentText: ['card', 'accentTint'],
  success: ['card', 'successTint'],
  error: ['card', 'errorTint', 'primaryTint'],
  card: ['text'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onSaturated: ['gradientStart', 'gradientEnd'],
};
const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
  backgrounds.map((background) => [textColor, background]),
);

describe.each(Object.entries(THEME_COLORS))('%s theme', (_themeName, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (textColor, background) => {
    expect(colord(colors[textColor]).contrast(colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(SPEAKER_COLORS)(
    'an initial on the avatar colour %s has a contrast of at least 4.5',
    (avatarColor) => {
      expect(colord(colors.onSaturated).contrast(avatarColor)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test('an unchecked control has a contrast of at least 3 on a card', () => {
    expect(colord(colors.controlOutline).contrast(colors.card)).toBeGreaterThanOrEqual(3);
  });
});

test('applyOpacity appends a two-digit alpha channel', () => {
  expect(applyOpacity('#1668C7', 0.04)).toBe('#1668C70a');
});
