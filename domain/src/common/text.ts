// Accents, Arabic vowel signs and hamza marks, the tatweel, soft hyphens, and invisible direction marks.
const IGNORED = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640|[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

const VARIANTS: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const ANY_VARIANT = new RegExp(`[${Object.keys(VARIANTS).join('')}]`, 'g');

/** Arabic and Persian keypads type their own digits. */
export function westernDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** The form in which search compares text. Search columns store it, so a change here needs a migration. */
export function foldText(text: string): string {
  return westernDigits(text.normalize('NFKD').toLowerCase())
    .replace(IGNORED, '')
    .replace(ANY_VARIANT, (letter) => VARIANTS[letter] ?? letter)
    .replace(/\s+/g, ' ');
}

/** "1 day", "3 days". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}
