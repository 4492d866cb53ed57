const NO_BREAK_SPACE = '\u00a0';
const UNBREAKABLE_PHRASE = /\b[A-Z][a-z]{2} \d{1,2}\b(, \d{4})?|\d ([AP]M|days?)\b| ·/g;

/** Prevents a line break inside a date, a time of day or a number of days, and before a separating dot. */
export function preventPhraseWrapping(text: string): string {
  return text.replace(UNBREAKABLE_PHRASE, (match) => match.replaceAll(' ', NO_BREAK_SPACE));
}
