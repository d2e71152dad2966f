import { PALETTES, SUNLIGHT } from '../colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const INKS_ON = {
  background: ['text', 'mutedText', 'primary', 'danger'],
  surface: ['text', 'mutedText', 'primary', 'caution', 'danger'],
  tint: ['text', 'mutedText', 'primary'],
  cautionTint: ['text'],
  dangerTint: ['text'],
  primary: ['onFill'],
  danger: ['onFill'],
};

test.each(Object.entries({ ...PALETTES, checkIn: SUNLIGHT }))(
  'all text in %s has 7:1 contrast',
  (_name, palette) => {
    const weak = Object.entries(INKS_ON).flatMap(([ground, inks]) =>
      inks
        .map((ink) => ({ ink, ground, ratio: contrast(palette[ink], palette[ground]) }))
        .filter(({ ratio }) => ratio < 7),
    );

    expect(weak).toEqual([]);
  },
);
