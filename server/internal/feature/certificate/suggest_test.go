package certificate

import (
	_ "embed"
	"encoding/json"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// The certificates are synthetic, and their expected values are model-labelled.
//
//go:embed testdata/certificates.json
var certificatesJSON []byte

type syntheticCertificate struct {
	Lines    []string
	Expected json.RawMessage
}

func loadCertificates() (certificates map[string]syntheticCertificate) {
	lo.Must0(json.Unmarshal(certificatesJSON, &certificates))
	return certificates
}

func TestSuggestCredential(t *testing.T) {
	for name, certificate := range loadCertificates() {
		t.Run(name, func(t *testing.T) {
			actual := suggestCredential(strings.Join(certificate.Lines, "\r\n"))

			assert.JSONEq(t, string(certificate.Expected), string(lo.Must(json.Marshal(actual))))
		})
	}
}

func FuzzSuggestCredential_NeverExpiresBeforeIssue(f *testing.F) {
	for _, certificate := range loadCertificates() {
		f.Add(strings.Join(certificate.Lines, "\n"))
	}
	f.Fuzz(func(t *testing.T, content string) {
		actual := suggestCredential(content)

		require.False(t, actual.IssuedOn != nil && actual.ExpiresOn != nil && actual.ExpiresOn.Before(*actual.IssuedOn))
	})
}
