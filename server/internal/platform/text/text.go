// Package text owns the cleaning of typed text and small formatting rules.
package text

import (
	"fmt"
	"strings"
	"unicode"
)

const maxFileNameLength = 120

// TrimOptional trims value and returns nil when nothing remains.
func TrimOptional(value *string) *string {
	if value == nil || strings.TrimSpace(*value) == "" {
		return nil
	}
	return new(strings.TrimSpace(*value))
}

// Truncate returns the first maxLength characters of value.
func Truncate(value string, maxLength int) string {
	characters := []rune(value)
	return string(characters[:min(len(characters), maxLength)])
}

// FormatCount returns a count with its noun, such as "1 page" or "3 pages".
func FormatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}

// SanitizeFileName returns a base name, without an extension, that Windows, macOS and Linux accept.
func SanitizeFileName(name string) string {
	words := strings.FieldsFunc(name, func(character rune) bool {
		return unicode.IsSpace(character) || !unicode.IsPrint(character) || strings.ContainsRune(`/\:*?"<>|·`, character)
	})
	if cleaned := strings.Trim(Truncate(strings.Join(words, " "), maxFileNameLength), ". "); cleaned != "" {
		return cleaned
	}
	return "Document"
}
