const NO_BREAK_SPACE = '\u00a0';
const DATE_OR_TIME = /\b[A-Z][a-z]{2} \d{1,2}\b(, \d{4})?|\d [AP]M\b/g;

/** Keeps each date, such as "Jan 9, 2027", and each time of day on one line. */
export function preventDateWrapping(text: string): string {
  return text.replace(DATE_OR_TIME, (match) => match.replaceAll(' ', NO_BREAK_SPACE));
}
