import { getRandomValues } from 'expo-crypto';
import { v4 as formatUuid } from 'uuid';

export interface Random {
  generateBytes: (byteCount: number) => Uint8Array;
  generateId: () => string;
}

function generateBytes(byteCount: number): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount));
}

// Hermes has no global crypto for uuid to use.
export const nativeRandom: Random = { generateBytes, generateId: () => formatUuid({ random: generateBytes(16) }) };
