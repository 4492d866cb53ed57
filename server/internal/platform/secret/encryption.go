package secret

import (
	"crypto/aes"
	"crypto/cipher"

	"github.com/samber/lo"
)

// Encrypt seals plaintext with AES-256-GCM. label names the row that holds the result, so that it decrypts in no other.
func Encrypt(key, label, plaintext string) []byte {
	return createCipher(key).Seal(nil, nil, []byte(plaintext), []byte(label))
}

// Decrypt reverses Encrypt.
func Decrypt(key, label string, ciphertext []byte) (string, error) {
	plaintext, err := createCipher(key).Open(nil, nil, ciphertext, []byte(label))
	return string(plaintext), err
}

func createCipher(key string) cipher.AEAD {
	return lo.Must(cipher.NewGCMWithRandomNonce(lo.Must(aes.NewCipher(ComputeMAC(key, "column encryption")))))
}
