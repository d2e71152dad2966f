import {
  formatLength,
  METRES_PER,
  type Parsed,
  type Units,
  withPlainDigits,
} from '@/features/shared';

const LOWEST_M = -500;
const HIGHEST_M = 9000;

/** Captures the sign, the digits, and a word for metres or else one for feet. */
const TYPED_ALTITUDE =
  /^([+-]?) ?(\d[\d.,' ]*?)[.,]? ?(?:(m|met(?:er|re)s?)|(ft|feet|foot|'))?\.?$/;

/** Each captures the whole part and the decimals. */
const NUMBER_FORMS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/, // 1,524.5
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d+)$/, // 1.524,5
  /^(\d{1,3}(?:[ ']\d{3})+|\d+)(?:[.,](\d+))?$/, // 1 524,5 or 1'524.5 or 1524,5
];

/** A signpost in Germany means 1524 by this, and one in Britain means one and a half. */
const AMBIGUOUS_POINT = /^[1-9]\d{0,2}\.\d{3}$/;

const NOT_A_NUMBER = 'Type a number, such as 1524 m or 5000 ft.';

function parseNumber(digits: string): Parsed<number> {
  if (AMBIGUOUS_POINT.test(digits)) {
    return { problem: `The point in ${digits} could mark thousands or decimals. Leave it out.` };
  }

  const match = NUMBER_FORMS.map((form) => form.exec(digits)).find((result) => result !== null);
  if (!match) return { problem: NOT_A_NUMBER };

  const [, groupedWhole = '', decimals = '0'] = match;
  const whole = groupedWhole.replace(/\D/g, '');
  return { value: Number(`${whole}.${decimals}`) };
}

/** Reads an altitude as people type it, into metres. A typed unit outranks the setting. */
export function parseAltitude(typed: string, units: Units): Parsed<number> {
  const text = withPlainDigits(typed)
    .toLowerCase()
    .replace(/[‘’′`]/g, "'")
    .replace(/\s+/g, ' ');
  const [, sign, digits, metres, feet] = TYPED_ALTITUDE.exec(text) ?? [];
  if (!digits) return { problem: NOT_A_NUMBER };

  const number = parseNumber(digits);
  if (number.problem !== undefined) return number;

  let { length } = units;
  if (metres) length = 'm';
  if (feet) length = 'ft';

  const altitudeM = (sign === '-' ? -number.value : number.value) * METRES_PER[length];
  if (altitudeM >= LOWEST_M && altitudeM <= HIGHEST_M) return { value: altitudeM };

  const limits = [LOWEST_M, HIGHEST_M].map((limitM) => formatLength(limitM, { ...units, length }));
  return { problem: `The altitude must be between ${limits.join(' and ')}.` };
}
