const ENGLISH_NAMES = new Intl.DisplayNames('en', { type: 'region' });

/** `Intl` throws on anything else. */
const COUNTRY_CODE = /^[A-Z]{2}$/;

/** "Switzerland" for CH. A code that has no name stays as it is. */
export function countryName(code: string): string {
  if (!COUNTRY_CODE.test(code)) return code;
  return ENGLISH_NAMES.of(code) ?? code;
}
