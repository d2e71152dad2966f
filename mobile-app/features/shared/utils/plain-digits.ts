/** The zeros that Arabic, Persian and Nepali keypads type. Each is followed by its 1 to 9. */
const ZEROS = [0x0660, 0x06f0, 0x0966];

function toAsciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const ownZero = Math.max(...ZEROS.filter((zero) => zero <= code));
  return String(code - ownZero);
}

/** Turns the digits, spaces and dashes of any keyboard or pasted text into ASCII ones. */
export function withPlainDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g, toAsciiDigit)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '') // Invisible direction marks
    .trim();
}
