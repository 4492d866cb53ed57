package pdf

import (
	"cmp"
	"strings"
	"unicode"

	"github.com/mozillazg/go-unidecode"
	"golang.org/x/text/unicode/norm"

	"capnora.app/server/internal/platform/text"
)

const (
	missingGlyph = "□"
	// unknownRomanization is how unidecode's tables mark a character that they cannot spell.
	unknownRomanization = "[?]"
	// maxSupportedRune is the end of the Basic Multilingual Plane; fpdf panics beyond it.
	maxSupportedRune = 0xFFFF
)

// replaceMissingGlyphs returns text that Inter can draw. Each run of characters that the font lacks is romanized
// in brackets, so that a reader can tell it from what was typed: "李明" becomes "[Li Ming]".
func replaceMissingGlyphs(value string) string {
	remaining := strings.Map(normalizeInvisible, norm.NFC.String(value))
	var result strings.Builder
	for {
		start := strings.IndexFunc(remaining, lacksGlyph)
		if start < 0 {
			return result.String() + remaining
		}
		suffix := strings.TrimLeftFunc(remaining[start:], func(character rune) bool { return character == ' ' || lacksGlyph(character) })
		run := strings.TrimRight(strings.TrimSuffix(remaining[start:], suffix), " ")
		result.WriteString(remaining[:start] + romanizeRun(run))
		remaining = remaining[start+len(run):]
	}
}

// romanizeRun prints a box for each symbol without a spelling, such as an emoji.
func romanizeRun(run string) string {
	var spellings strings.Builder
	for _, character := range run {
		spelling := strings.ReplaceAll(unidecode.Unidecode(string(character)), unknownRomanization, missingGlyph)
		// A letter or a mark can be silent.
		if spelling == "" && !unicode.In(character, unicode.L, unicode.M) {
			spelling = missingGlyph
		}
		spellings.WriteString(spelling)
	}
	romanized := text.CleanLine(spellings.String())
	if strings.Trim(romanized, missingGlyph+" ") == "" {
		return cmp.Or(romanized, missingGlyph)
	}
	return "[" + romanized + "]"
}

// normalizeInvisible keeps line breaks, turns other white space into a space, and drops control characters.
func normalizeInvisible(character rune) rune {
	switch {
	case character == '\n':
		return character
	case unicode.IsSpace(character):
		return ' '
	case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector):
		return -1
	default:
		return character
	}
}

func lacksGlyph(character rune) bool {
	if character <= unicode.MaxASCII {
		return false
	}
	glyph, err := regularFont.GlyphIndex(nil, character)
	return err != nil || glyph == 0 || character > maxSupportedRune
}
