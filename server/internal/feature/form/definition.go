package form

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/platform/problem"
)

// DecodeDefinition reads the definition column of a template or of a form version.
func DecodeDefinition(encoded []byte) (definition FormDefinition, err error) {
	if err := json.Unmarshal(encoded, &definition); err != nil {
		return FormDefinition{}, fmt.Errorf("decode form definition: %w", err)
	}
	return definition, nil
}

// HasSignatureField reports whether the form is one to sign, and not only to fill in.
func (d FormDefinition) HasSignatureField() bool {
	return slices.ContainsFunc(d.Fields, isSignatureField)
}

func isSignatureField(field FormField) bool {
	return field.Type == FormFieldTypeSignature
}

// normalizeDefinition trims the text and checks the rules that the contract cannot express.
func normalizeDefinition(input FormDefinition) (FormDefinition, error) {
	switch {
	case len(lo.FindDuplicatesBy(input.Fields, func(field FormField) string { return field.Key })) > 0:
		return FormDefinition{}, problem.NewFieldError("fields", "Two fields have the same key.")
	case lo.CountBy(input.Fields, isSignatureField) > 1:
		return FormDefinition{}, problem.NewFieldError("fields", "A form can have one signature.")
	case slices.ContainsFunc(input.Fields, func(field FormField) bool { return field.Prefill != nil && field.Type != FormFieldTypeText }):
		return FormDefinition{}, problem.NewFieldError("fields", "Only a text field can be filled from the profile.")
	}
	fields := lo.Map(input.Fields, func(field FormField, _ int) FormField {
		field.Label = strings.TrimSpace(field.Label)
		return field
	})
	return FormDefinition{Title: strings.TrimSpace(input.Title), Introduction: strings.TrimSpace(input.Introduction), Fields: fields}, nil
}
