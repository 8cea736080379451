import { PALETTES, type Palette } from '../../src/styles/palettes';

/** For each background token, the text tokens that the app draws on it. */
const TEXT_TOKENS: Partial<Record<keyof Palette, (keyof Palette)[]>> = {
  background: ['text', 'textSecondary', 'accentText', 'dangerText', 'warningText'],
  surface: ['text', 'textSecondary', 'accentText', 'dangerText', 'warningText'],
  accentSoft: ['text', 'textSecondary', 'accentText'],
  accent: ['onAccent'],
  danger: ['onDanger'],
  warning: ['onWarning'],
  disabled: ['onDisabled'],
  escapeButton: ['onEscapeButton'],
};

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const cases = Object.entries(PALETTES).flatMap(([name, { normal, highContrast }]) => [
  { name, palette: normal, minRatio: 4.5 },
  { name: `${name} high-contrast`, palette: highContrast, minRatio: 7 },
]);

test.each(cases)('all text in the $name palette reaches $minRatio:1', ({ palette, minRatio }) => {
  const failingPairs = Object.entries(TEXT_TOKENS).flatMap(([background, textTokens]) =>
    textTokens
      .filter(text => computeContrastRatio(palette[text], palette[background]) < minRatio)
      .map(text => `${text} on ${background}`),
  );

  expect(failingPairs).toEqual([]);
});

test.each(cases)('control outlines in the $name palette reach 3:1', ({ palette }) => {
  expect(computeContrastRatio(palette.controlBorder, palette.background)).toBeGreaterThanOrEqual(3);
  expect(computeContrastRatio(palette.controlBorder, palette.surface)).toBeGreaterThanOrEqual(3);
});
