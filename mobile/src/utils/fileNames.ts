/** 60 characters of 4 bytes each stay within the 255-byte limit of file systems. */
const MAX_NAME_LENGTH = 60;

const EXTENSIONS: Record<string, string> = {
  'application/pdf': '.pdf',
  'application/zip': '.zip',
  'image/heic': '.heic',
  'image/heif': '.heif',
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'text/csv': '.csv',
};

/** Returns a file name that every system accepts, ending in the extension of `mimeType`. */
export function buildFileName(name: string, mimeType: string): string {
  const cleaned = name
    .replace(/\.(pdf|zip|hei[cf]|jpe?g|png|csv)$/i, '')
    // expo-file-system leaves [, ] and ^ unescaped in a file's URI, which Android then cannot parse.
    .replace(/[\s\p{Cc}/\\:*?"<>|#%[\]^]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const baseName = [...cleaned].slice(0, MAX_NAME_LENGTH).join('').trim();
  return (baseName || 'Document') + (EXTENSIONS[mimeType] ?? '');
}
