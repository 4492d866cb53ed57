package form

import (
	"net/http"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/samber/lo"

	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
)

const maxTextLength = 2000

// normalizeValues returns a value for every field but the signature: trimmed text, a date, "" or a boolean.
// Its error names every field that is missing or invalid.
func normalizeValues(fields []FormField, submitted FormValues) (FormValues, error) {
	values := FormValues{}
	refusal := problem.New(http.StatusUnprocessableEntity, "validation_failed", "Some answers are missing or need a correction.")
	refusal.FieldErrors = map[string]string{}
	for _, field := range fields {
		if isSignatureField(field) {
			continue
		}
		normalize := lo.Ternary(field.Type == FormFieldTypeCheck, normalizeCheck, normalizeText)
		value, errorMessage := normalize(field, submitted[field.Key])
		values[field.Key] = value
		if errorMessage != "" {
			refusal.FieldErrors["values."+field.Key] = errorMessage
		}
	}
	if !lo.Every(lo.Keys(values), lo.Keys(submitted)) {
		return nil, problem.NewFieldError("values", "An answer doesn’t belong to this form.")
	}
	if len(refusal.FieldErrors) > 0 {
		return nil, refusal
	}
	return values, nil
}

func isVisible(character rune) bool {
	return unicode.IsPrint(character) && !unicode.IsSpace(character)
}

func normalizeCheck(field FormField, submitted any) (value any, errorMessage string) {
	isChecked, isBoolean := submitted.(bool)
	switch {
	case submitted != nil && !isBoolean:
		return nil, "Check this box or leave it empty."
	case field.Required && !isChecked:
		return nil, "Check this box to continue."
	}
	return isChecked, ""
}

func normalizeText(field FormField, submitted any) (value any, errorMessage string) {
	answer, isString := submitted.(string)
	answer = strings.TrimSpace(answer)
	switch {
	case submitted != nil && !isString:
		return nil, "Enter this answer as text."
	case !strings.ContainsFunc(answer, isVisible):
		return "", lo.Ternary(field.Required, "Fill in this field.", "")
	case utf8.RuneCountInString(answer) > maxTextLength:
		return nil, "Use 2,000 characters or fewer."
	case field.Type == FormFieldTypeDate:
		if _, err := calendar.ParseDate(answer); err != nil {
			return nil, "Choose a date."
		}
	}
	return answer, ""
}
