// Package secret owns random tokens and the hashing of tokens, codes and passwords.
package secret

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"capnora.app/server/internal/platform/problem"
)

const (
	tokenByteCount = 32
	// maxPasswordBytes is bcrypt's input limit.
	maxPasswordBytes = 72
)

// GenerateToken returns 32 random bytes in URL-safe base64.
func GenerateToken() string {
	token := make([]byte, tokenByteCount)
	rand.Read(token)
	return base64.RawURLEncoding.EncodeToString(token)
}

// HashToken returns the form in which a token is stored.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// ComputeMAC authenticates parts under key. purpose separates the uses of one key.
func ComputeMAC(key, purpose string, parts ...string) []byte {
	mac := hmac.New(sha256.New, []byte(key))
	mac.Write([]byte(purpose + "\x00" + strings.Join(parts, "\x00")))
	return mac.Sum(nil)
}

// HashPassword returns a bcrypt hash, or an error on field when the length is out of range.
func HashPassword(password, field string, minLength int) ([]byte, error) {
	if utf8.RuneCountInString(password) < minLength {
		return nil, problem.NewFieldError(field, fmt.Sprintf("Use at least %d characters.", minLength))
	}
	if len(password) > maxPasswordBytes {
		return nil, problem.NewFieldError(field, "That’s too long. Use at most 72 characters, or fewer with accents or emoji.")
	}
	return bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
}

// VerifyPassword reports whether password matches hash. bcrypt alone would ignore bytes past its limit.
func VerifyPassword(hash []byte, password string) bool {
	return bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil && len(password) <= maxPasswordBytes
}
