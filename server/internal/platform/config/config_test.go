package config_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/platform/config"
)

var requiredSettings = map[string]string{
	"PUBLIC_URL":        "https://capnora.example/",
	"DATABASE_URL":      "postgres:///capnora",
	"STORAGE_DIRECTORY": "files",
	"STORAGE_KEY":       "AGE-SECRET-KEY-1",
	"SIGNING_KEY":       "0123456789abcdef0123456789abcdef",
	"SMTP_HOST":         "mail.example",
	"SMTP_FROM":         "Capnora <hello@capnora.example>",
}

func TestLoad_TrimsTheTrailingSlashOfPublicURL(t *testing.T) {
	actual, err := config.Load(requiredSettings)

	require.NoError(t, err)
	assert.Equal(t, "https://capnora.example", actual.PublicURL)
}

func TestLoad_NamesAMissingSetting(t *testing.T) {
	for name := range requiredSettings {
		t.Run(name, func(t *testing.T) {
			_, err := config.Load(lo.OmitByKeys(requiredSettings, []string{name}))

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestLoad_NamesAnInvalidSetting(t *testing.T) {
	for name, value := range map[string]string{"SIGNING_KEY": "short", "PUBLIC_URL": "capnora.example", "SMTP_SECURITY": "ssl", "SMTP_FROM": "nobody"} {
		t.Run(name, func(t *testing.T) {
			_, err := config.Load(lo.Assign(requiredSettings, map[string]string{name: value}))

			assert.ErrorContains(t, err, name)
		})
	}
}
