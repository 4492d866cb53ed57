package config_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/platform/config"
)

func TestLoad_NamesAnUnsafeTransportSetting(t *testing.T) {
	for expected, settings := range map[string]map[string]string{
		"TLS_KEY_FILE": {"TLS_CERTIFICATE_FILE": "certificate.pem"},
		"PUBLIC_URL":   {"TLS_CERTIFICATE_FILE": "certificate.pem", "TLS_KEY_FILE": "key.pem", "PUBLIC_URL": "http://capnora.example"},
		"CORS_ORIGINS": {"TRUSTED_PROXIES": "10.0.0.0/8", "CORS_ORIGINS": "https://*.example"},
	} {
		t.Run(expected, func(t *testing.T) {
			_, err := config.Load(lo.Assign(requiredSettings, settings))

			assert.ErrorContains(t, err, expected)
		})
	}
}
