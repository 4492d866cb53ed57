import { nativeCipher } from '@/services/cipher';
import { fakeCipher as mockCipher } from '@test/fakeStorage';

// Replaces the native module with Node's AES-GCM, under the library's own JavaScript.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
  class NativeBytes {
    readonly bytes: Uint8Array;

    constructor(input: Uint8Array) {
      // Android accepts no other input, although the library's types allow base64.
      if (!ArrayBuffer.isView(input)) throw new TypeError(`input has type ${typeof input}, expected bytes`);
      this.bytes = input;
    }

    static import = async (input: Uint8Array) => new NativeBytes(input);
    static fromCombined = (input: Uint8Array) => new NativeBytes(input);
    combined = async () => this.bytes;
  }
  return {
    EncryptionKey: NativeBytes,
    SealedData: NativeBytes,
    encryptAsync: async (plaintext: Uint8Array, key: NativeBytes) =>
      new NativeBytes(await mockCipher.encrypt(key.bytes, plaintext)),
    decryptAsync: (sealed: NativeBytes, key: NativeBytes) => mockCipher.decrypt(key.bytes, sealed.bytes),
  };
});

const KEY = new Uint8Array(32).fill(1);
const PLAINTEXT = Uint8Array.of(1, 2, 3);

it('decrypts its own ciphertext', async () => {
  const ciphertext = await nativeCipher.encrypt(KEY, PLAINTEXT);

  expect(Uint8Array.from(await nativeCipher.decrypt(KEY, ciphertext))).toEqual(PLAINTEXT);
});

it('rejects another key', async () => {
  const ciphertext = await nativeCipher.encrypt(KEY, PLAINTEXT);

  await expect(nativeCipher.decrypt(new Uint8Array(32), ciphertext)).rejects.toThrow();
});
