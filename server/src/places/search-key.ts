// Only these marks are accents. Those of other scripts, such as Devanagari's vowels, are letters.
const ACCENTS = /[\u0300-\u036f]/g;
// Unicode counts the ʻ of Kauaʻi and its kin as letters, but people type ' or nothing for them.
const APOSTROPHE_LETTERS = /[\u02b9-\u02bf]/g;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

const USUAL_FORMS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sainte', 'ste'],
  ['mt', 'mount'],
]);

/** The words of a name, without case, accents or punctuation. */
export type Words = string[];

export function searchWords(text: string): Words {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(APOSTROPHE_LETTERS, '')
    .replaceAll('ß', 'ss');
  const words = folded.match(WORD) ?? [];
  return words.map((word) => USUAL_FORMS.get(word) ?? word);
}

/** What a name is stored and found under. It has no spaces, so "Jungfrau Joch" is Jungfraujoch. */
export function keyOf(words: Words): string {
  return words.join('');
}

export function searchKey(text: string): string {
  return keyOf(searchWords(text));
}
