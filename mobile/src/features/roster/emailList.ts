import { z } from 'zod';

const COLUMN_HEADING_PATTERN = /^e-?mails?( address(es)?)?$/i;

/** Finds the addresses in pasted text, such as a spreadsheet column or "Dana Whitfield <dana@example.com>". */
export function parseEmailList(text: string): { emails: string[]; invalidEntries: string[] } {
  const entries = text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '' && !COLUMN_HEADING_PATTERN.test(line))
    .flatMap(findEntries);
  return {
    emails: [...new Set(entries.filter(isEmail).map((email) => email.toLowerCase()))],
    invalidEntries: entries.filter((entry) => !isEmail(entry)),
  };
}

/** Returns the words that resemble addresses, or else the whole line, so that it is reported as invalid. */
function findEntries(line: string): string[] {
  const words = line.split(/[\s,;<>()"]+/).filter((word) => /@|\w\.[a-z]{2,}$/.test(word));
  return words.length > 0 ? words.map((word) => word.replace(/^mailto:/i, '')) : [line];
}

function isEmail(entry: string): boolean {
  return z.email().safeParse(entry).success;
}
