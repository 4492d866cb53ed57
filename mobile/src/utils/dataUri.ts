import { fromByteArray } from 'base64-js';

export function formatDataUri(mimeType: string, content: Uint8Array): string {
  return `data:${mimeType};base64,${fromByteArray(content)}`;
}
