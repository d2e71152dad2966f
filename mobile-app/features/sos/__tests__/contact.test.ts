import { parseName, parseNewPhone } from '../utils/contact';

test.each([
  '+41 79 123 45 67',
  '0041 (79) 123-45-67',
  '+41 (0)79 123 45 67',
  '+41 079 123 45 67',
  '+41.79.123.45.67',
  '\u202a+41\u00a079\u2011123\u00a045\u00a067\u202c',
])('%j is saved as +41791234567', (typed) => {
  expect(parseNewPhone(typed, [])).toEqual({ value: '+41791234567' });
});

test.each([
  ['079 123 45 67', /Start with the country code/],
  ['abc', /Type a phone number/],
  ['', /Type a phone number/],
  ['+41 79 123 45 67; +41 79 000 00 00', /Type a phone number/],
  ['+41 79 12', /number of digits/],
])('%j is refused with %s', (typed, problem) => {
  expect(parseNewPhone(typed, []).problem).toMatch(problem);
});

test('a duplicate is refused however it is typed', () => {
  const contacts = [{ name: 'Hut', phone: '+41791234567' }];

  expect(parseNewPhone('0041 79 123 45 67', contacts).problem).toBe(
    'This number is already saved as Hut.',
  );
});

test.each([
  [4, undefined],
  [5, 'You can save 5 contacts. Remove one first.'],
])('with %d contacts, another gets the problem %p', (count, problem) => {
  const contacts = Array.from({ length: count }, (_, index) => ({ phone: `+4179000000${index}` }));

  expect(parseNewPhone('+41791234567', contacts).problem).toBe(problem);
});

test('a blank name is refused', () => {
  expect(parseName('  ').problem).toBe('Type a name.');
});
