import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** AES-256-GCM with a random nonce. `decrypt` rejects when the key is wrong or the ciphertext was altered. */
export interface Cipher {
  encrypt: (key: Uint8Array, plaintext: Uint8Array) => Promise<Uint8Array>;
  decrypt: (key: Uint8Array, ciphertext: Uint8Array) => Promise<Uint8Array>;
}

export const nativeCipher: Cipher = {
  encrypt: async (key, plaintext) => (await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key))).combined(),
  decrypt: async (key, ciphertext) =>
    aesDecryptAsync(AESSealedData.fromCombined(ciphertext), await AESEncryptionKey.import(key)),
};
