package form_test

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/form"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

func buildDefinition(fieldType form.FormFieldType, isRequired bool) form.FormDefinition {
	return form.FormDefinition{Title: "Attestation", Fields: []form.FormField{{Key: "answer", Label: "Answer", Type: fieldType, Required: isRequired}}}
}

func buildDrawing(width, height int, background color.Color, inkBounds image.Rectangle) []byte {
	drawing := image.NewNRGBA(image.Rect(0, 0, width, height))
	draw.Draw(drawing, drawing.Rect, image.NewUniform(background), image.Point{}, draw.Src)
	draw.Draw(drawing, inkBounds, image.Black, image.Point{}, draw.Src)
	return samplefile.EncodePNG(drawing)
}

func signAndExtractText(t *testing.T, definition form.FormDefinition, input form.FormSubmissionInput) string {
	t.Helper()
	signed, err := form.SignForm(definition, input, form.Signer{})
	require.NoError(t, err)
	return strings.Join(servertest.ExtractPageTexts(t, signed.PDF), "\n")
}

func TestSignForm_RefusesAnUnusableSignature(t *testing.T) {
	const missing, blank, unreadable = "Sign the form", "blank", "couldn’t read"
	stroke := image.Rect(20, 100, 400, 104)
	for name, testCase := range map[string]struct {
		png                        []byte
		typedName, expectedMessage string
	}{
		"none":                  {expectedMessage: missing},
		"a white image":         {png: buildDrawing(600, 200, color.White, image.Rectangle{}), expectedMessage: blank},
		"a transparent image":   {png: buildDrawing(600, 200, color.Transparent, image.Rectangle{}), expectedMessage: blank},
		"a black image":         {png: buildDrawing(600, 200, color.Black, stroke), expectedMessage: blank},
		"a single tap":          {png: buildDrawing(600, 200, color.White, image.Rect(50, 50, 60, 60)), expectedMessage: blank},
		"typed spaces":          {typedName: " \u200b ", expectedMessage: blank},
		"typed punctuation":     {typedName: "...", expectedMessage: blank},
		"a JPEG":                {png: samplefile.BuildPhoto(600, 200), expectedMessage: unreadable},
		"a truncated PNG":       {png: samplefile.BuildSignature()[:200], expectedMessage: unreadable},
		"an image too wide":     {png: buildDrawing(2049, 200, color.White, stroke), expectedMessage: unreadable},
		"an image too high":     {png: buildDrawing(600, 1025, color.White, stroke), expectedMessage: unreadable},
		"drawn and typed, both": {png: samplefile.BuildSignature(), typedName: "Dana", expectedMessage: "not both"},
	} {
		t.Run(name, func(t *testing.T) {
			input := form.FormSubmissionInput{SignaturePng: testCase.png, TypedSignature: testCase.typedName}

			_, err := form.SignForm(buildDefinition(form.FormFieldTypeSignature, true), input, form.Signer{})

			assert.Contains(t, problem.Convert(err).FieldErrors["signature"], testCase.expectedMessage)
		})
	}
}

func TestSignForm_RefusesAnInvalidRequiredValue(t *testing.T) {
	for name, testCase := range map[string]struct {
		fieldType form.FormFieldType
		value     any
	}{
		"absent text":          {form.FormFieldTypeText, nil},
		"blank text":           {form.FormFieldTypeText, " \u200b \u200b\n"},
		"2,001 characters":     {form.FormFieldTypeText, strings.Repeat("é", 2001)},
		"a boolean as text":    {form.FormFieldTypeText, true},
		"an impossible date":   {form.FormFieldTypeDate, "2027-02-30"},
		"an unchecked box":     {form.FormFieldTypeCheck, false},
		"text for a check box": {form.FormFieldTypeCheck, "true"},
	} {
		t.Run(name, func(t *testing.T) {
			input := form.FormSubmissionInput{Values: object{"answer": testCase.value}}

			_, err := form.SignForm(buildDefinition(testCase.fieldType, true), input, form.Signer{})

			assert.Contains(t, problem.Convert(err).FieldErrors, "values.answer")
		})
	}
}

func TestSignForm_RefusesAValueWithoutAField(t *testing.T) {
	_, err := form.SignForm(buildDefinition(form.FormFieldTypeText, false), form.FormSubmissionInput{Values: object{"other": "text"}}, form.Signer{})

	assert.Contains(t, problem.Convert(err).FieldErrors, "values")
}

func TestSignForm_StoresNoSubmittedByteOfTheImage(t *testing.T) {
	input := form.FormSubmissionInput{SignaturePng: append(samplefile.BuildSignature(), "trailing payload"...)}

	signed, err := form.SignForm(buildDefinition(form.FormFieldTypeSignature, true), input, form.Signer{})

	require.NoError(t, err)
	assert.NotContains(t, string(signed.SignaturePNG), "trailing payload")
}

func TestSignForm_EmbedsADrawnSignatureInThePDF(t *testing.T) {
	signed, err := form.SignForm(buildDefinition(form.FormFieldTypeSignature, true), form.FormSubmissionInput{SignaturePng: samplefile.BuildSignature()}, form.Signer{})

	require.NoError(t, err)
	assert.Equal(t, 1, bytes.Count(signed.PDF, []byte("/Subtype /Image")))
}

func TestSignForm_PrintsATypedSignature(t *testing.T) {
	actual := signAndExtractText(t, buildDefinition(form.FormFieldTypeSignature, true), form.FormSubmissionInput{TypedSignature: " José  Núñez "})

	assert.Contains(t, actual, "/s/ José Núñez")
}

func TestSignForm_SaysThatAnOptionalSignatureWasLeftOut(t *testing.T) {
	actual := signAndExtractText(t, buildDefinition(form.FormFieldTypeSignature, false), form.FormSubmissionInput{})

	assert.Contains(t, actual, "Submitted without a signature")
}

func TestSignForm_ContinuesALongAnswerOnLaterPages(t *testing.T) {
	input := form.FormSubmissionInput{Values: object{"answer": strings.Repeat("entry\n", 200)}}

	actual := signAndExtractText(t, buildDefinition(form.FormFieldTypeText, true), input)

	assert.Equal(t, 200, strings.Count(actual, "entry"))
}
