package text

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// FoldWords returns the words of value in lower case, without accents or punctuation, separated by single spaces.
// "#" becomes the word "number".
func FoldWords(value string) string {
	folded := strings.Map(func(character rune) rune {
		switch {
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			return unicode.ToLower(character)
		case unicode.Is(unicode.Mn, character) || character == '\'' || character == '’':
			return -1
		default:
			return ' '
		}
	}, norm.NFKD.String(strings.ReplaceAll(value, "#", " number ")))
	return strings.Join(strings.Fields(folded), " ")
}

// CleanLine returns value on one line, with composed accents, single spaces and no control characters.
func CleanLine(value string) string {
	words := strings.FieldsFunc(norm.NFC.String(value), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character) || character == '\u200B' || character == '\uFEFF'
	})
	return strings.Join(words, " ")
}
