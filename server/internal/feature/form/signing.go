package form

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// The app shows the same sentences: the first in the signature field, and the second on a form without a signature.
const (
	signatureConsentSentence  = "By signing, you agree to sign electronically."
	submissionConsentSentence = "By submitting, you confirm that these answers are yours."
)

// Signer says who submits a form, for whom, when and from where. SignedAt is in the signer's time zone.
type Signer struct {
	SubmissionID     uuid.UUID `json:"submissionId"`
	OrganizationName string    `json:"organizationName"`
	Name             string    `json:"signerName"`
	Email            string    `json:"signerEmail"`
	IPAddress        string    `json:"ipAddress"`
	SignedAt         time.Time `json:"signedAt"`
}

// SigningRecord is everything that a submission's hash covers.
type SigningRecord struct {
	Signer
	Form            FormDefinition `json:"form"`
	Values          FormValues     `json:"values"`
	ConsentSentence string         `json:"consentSentence"`
	TypedSignature  string         `json:"typedSignature,omitempty"`
	// SignatureSHA256 is the hash of the stored PNG of a drawn signature.
	SignatureSHA256 string `json:"signatureSha256,omitempty"`
}

// SignedForm is an accepted submission, ready to store.
type SignedForm struct {
	// Record is the SigningRecord as JSON, and SHA256 is the hash of those bytes.
	Record []byte
	SHA256 string
	// SignaturePNG is nil unless the signature was drawn.
	SignaturePNG []byte
	HasSignature bool
	PDF          []byte
}

// SignForm validates input against definition and produces the record and the PDF.
func SignForm(definition FormDefinition, input FormSubmissionInput, signer Signer) (SignedForm, error) {
	values, err := normalizeValues(definition.Fields, input.Values)
	if err != nil {
		return SignedForm{}, err
	}
	parsed, err := parseSignature(definition.Fields, input)
	if err != nil {
		return SignedForm{}, err
	}
	signed := SignedForm{SignaturePNG: parsed.png, HasSignature: parsed.png != nil || parsed.typedName != ""}
	record := SigningRecord{
		Signer: signer, Form: definition, Values: values, TypedSignature: parsed.typedName,
		ConsentSentence: lo.Ternary(signed.HasSignature, signatureConsentSentence, submissionConsentSentence),
	}
	if parsed.png != nil {
		record.SignatureSHA256 = computeHash(parsed.png)
	}
	if signed.Record, err = json.Marshal(record); err != nil {
		return SignedForm{}, fmt.Errorf("encode signing record %s: %w", signer.SubmissionID, err)
	}
	signed.SHA256 = computeHash(signed.Record)
	signed.PDF, err = renderPDF(record, signed)
	return signed, err
}

func computeHash(content []byte) string {
	return fmt.Sprintf("%x", sha256.Sum256(content))
}
