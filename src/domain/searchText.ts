const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const CURLY_APOSTROPHES = /[\u2018\u2019]/g;

/** Removes differences of case, accents and apostrophe style, which the iOS keyboard changes. */
export function toSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // `normalize` calls into the platform on Hermes, which is too slow to do for every session.
  if (!NON_ASCII_CHARACTER.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(CURLY_APOSTROPHES, "'");
}

export function toSearchWords(query: string): string[] {
  return toSearchText(query).split(/\s+/).filter(Boolean);
}
