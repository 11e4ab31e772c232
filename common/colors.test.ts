import { describe, expect, test } from 'vitest';

import { createColors } from './colors';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['canvas', 'card', 'inset'] as const;
const TEXT_ROLES = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'accentText',
  'destructive',
  'success',
] as const;
const TEXT_PAIRS = [
  ...TEXT_ROLES.flatMap((text) => SURFACES.map((surface) => [text, surface] as const)),
  ['onAccent', 'accent'],
  ['onInverse', 'inverse'],
  ['textPrimary', 'highlight'],
] as const;

describe.each(['dark', 'light'] as const)('%s colours', (scheme) => {
  const colors = createColors(scheme);

  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('controlBorder on %s has a contrast of 3', (surface) => {
    expect(getContrast(colors.controlBorder, colors[surface])).toBeGreaterThanOrEqual(3);
  });

  test.each(Object.entries(colors.itemType))('the %s colour is readable in code', (_, color) => {
    expect(getContrast(color, colors.inset)).toBeGreaterThanOrEqual(4.5);
  });
});
