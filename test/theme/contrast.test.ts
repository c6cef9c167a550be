import {colorsOf, PALETTES, type Tone} from '../../src/theme/palettes';

/** Each foreground, with the backgrounds that components draw it on. */
type ColorPairs = Partial<Record<Tone, Tone[]>>;

const GRADIENT: Tone[] = ['gradientStart', 'gradientEnd'];
const SURFACES: Tone[] = ['card', 'row'];

const TEXT_PAIRS: ColorPairs = {
  text: [...GRADIENT, ...SURFACES, 'track', 'cautionWash', 'dangerWash'],
  muted: [...GRADIENT, ...SURFACES],
  action: [...SURFACES, 'track'],
  danger: [...GRADIENT, ...SURFACES],
  success: SURFACES,
  onAction: ['action', 'danger', 'success', 'muted'],
  onMedal: ['accent', 'gold', 'silver', 'bronze'],
};

/** Borders of fields, radios, switches and sliders; selection; icons. */
const CONTROL_PAIRS: ColorPairs = {
  outline: [...GRADIENT, ...SURFACES],
  action: GRADIENT,
  text: ['bar'],
  caution: ['cautionWash'],
  danger: ['dangerWash'],
};

/** WCAG 2 relative luminance of an opaque #RRGGBB colour. */
function computeLuminance(color: string) {
  if (!/^#[0-9A-F]{6}$/i.test(color)) {
    throw new Error(`Expected color as #RRGGBB, got "${color}"`);
  }
  const linearizeChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * linearizeChannel(1) +
    0.7152 * linearizeChannel(3) +
    0.0722 * linearizeChannel(5)
  );
}

function computeContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives known ratios', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(computeContrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
  expect(computeContrast('#0000FF', '#FFFFFF')).toBeCloseTo(8.59);
});

describe.each(PALETTES)('palette %s', palette => {
  describe.each(['light', 'dark'] as const)('%s', scheme => {
    const colors = colorsOf(palette, scheme);

    const findPairsBelow = (minRatio: number, pairs: ColorPairs) =>
      Object.entries(pairs).flatMap(([foreground, backgrounds]) =>
        backgrounds.flatMap(background => {
          const ratio = computeContrast(
            colors[foreground as Tone],
            colors[background],
          );
          return ratio < minRatio
            ? `${foreground} on ${background}: ${ratio.toFixed(2)}`
            : [];
        }),
      );

    test('text has a contrast of at least 4.5', () => {
      expect(findPairsBelow(4.5, TEXT_PAIRS)).toEqual([]);
    });

    test('controls have a contrast of at least 3', () => {
      expect(findPairsBelow(3, CONTROL_PAIRS)).toEqual([]);
    });
  });
});
