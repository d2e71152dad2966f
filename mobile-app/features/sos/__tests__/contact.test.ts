import { assert, constantFrom, property, stringMatching } from 'fast-check';
import { parseName } from '../utils/contact';
import { parseNewPhone, parsePhone } from '../utils/parse-phone';

describe('a number with its country code needs no confirming', () => {
  test.each([
    ['with spaces', '+41 79 123 45 67'],
    ['with 00, brackets and dashes', '0041 (79) 123-45-67'],
    ['with the national 0 in brackets', '+41 (0)79 123 45 67'],
    ['with the national 0 left in', '+41 079 123 45 67'],
    ['with dots', '+41.79.123.45.67'],
    ['as pasted from a contact card', '\u202a+41\u00a079\u2011123\u00a045\u00a067\u202c'],
  ])('%s', (_how, typed) => {
    expect(parsePhone(typed, 'US').value).toMatchObject({ e164: '+41791234567', doubt: null });
  });
});

test('a number without a country code is read in the phone’s region, to be confirmed', () => {
  expect(parsePhone('079 123 45 67', 'CH').value).toEqual({
    e164: '+41791234567',
    readable: '+41 79 123 45 67',
    doubt: 'assumedCountry',
  });
});

test('a mobile number that is a digit short is doubted, though landlines are that long', () => {
  expect(parsePhone('+44 7911 12345', 'CH').value.doubt).toBe('unknownNumber');
});

describe('the reason is given for refusing', () => {
  test.each([
    ['letters', 'abc', 'CH', /Type a phone number/],
    ['an empty field', '', 'CH', /Type a phone number/],
    ['two numbers', '+41 79 123 45 67; +41 79 000 00 00', 'CH', /Type a phone number/],
    ['half a number', '+41 79 12', 'CH', /too few digits/],
    ['a number typed twice', '+41 79 123 45 67 79 123 45 67', 'CH', /too many digits/],
    ['a country code that does not exist', '+999 123 456 789', 'CH', /country code/],
    ['a local number on a phone with no region', '079 123 45 67', null, /country code/],
    ['a local number where the region is a continent', '079 123 45 67', '419', /country code/],
  ])('%s', (_what, typed, region, problem) => {
    expect(parsePhone(typed, region).problem).toMatch(problem);
  });
});

test('whatever the phone keypad types is refused or read into E.164', () => {
  const keys = stringMatching(/^\+?[\d ()*#-]{0,2}\d{0,18}$/, { size: 'max' });

  assert(
    property(keys, constantFrom('CH', 'US', 'NP', 'AR', null), (typed, region) => {
      const { value, problem } = parsePhone(typed, region);
      expect(value?.e164 ?? problem).toMatch(value ? /^\+[1-9]\d+$/ : /\.$/);
    }),
    { seed: 112, numRuns: 1000 },
  );
});

test('a duplicate is refused however it is typed', () => {
  const contacts = [{ name: 'Hut', phone: '+41791234567' }];

  expect(parseNewPhone('079 123 45 67', 'CH', contacts).problem).toBe(
    'This number is already saved as Hut.',
  );
});

test.each([
  ['a fifth contact is allowed', 4, undefined],
  ['a sixth contact is refused', 5, 'You can save 5 contacts. Remove one first.'],
])('%s', (_rule, count, problem) => {
  const contacts = Array.from({ length: count }, (_, index) => ({ phone: `+4179000000${index}` }));

  expect(parseNewPhone('+41791234567', 'CH', contacts).problem).toBe(problem);
});

test('a blank name is refused', () => {
  expect(parseName('  ').problem).toBe('Type a name.');
});
