// Package config owns the server's settings, which it reads from the environment and validates.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSigningKeyLength = 32

// Config holds every setting. docs/operations.md describes them.
type Config struct {
	ListenAddress    string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL        string         `env:"PUBLIC_URL,notEmpty"`
	DatabaseURL      string         `env:"DATABASE_URL,notEmpty"`
	StorageDirectory string         `env:"STORAGE_DIRECTORY,notEmpty"`
	StorageKey       string         `env:"STORAGE_KEY,notEmpty"`
	SigningKey       string         `env:"SIGNING_KEY,notEmpty"`
	CORSOrigins      []string       `env:"CORS_ORIGINS"`
	TrustedProxies   []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel         slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	TLS              TLS            `envPrefix:"TLS_"`
	RateLimits       RateLimits     `envPrefix:"RATE_LIMIT_"`
	SMTP             SMTP           `envPrefix:"SMTP_"`
	APNs             APNs           `envPrefix:"APNS_"`
	FCM              FCM            `envPrefix:"FCM_"`

	MetricsAddress  string        `env:"METRICS_ADDRESS"`
	ShutdownTimeout time.Duration `env:"SHUTDOWN_TIMEOUT" envDefault:"20s"`

	ConverterProcesses      int32  `env:"CONVERTER_PROCESSES" envDefault:"2"`
	ConverterCacheDirectory string `env:"CONVERTER_CACHE_DIRECTORY"`
}

// SMTP holds the settings of the mail relay.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// Load parses environment and reports every invalid setting by name.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("load configuration: %w", err)
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	if err := config.validate(); err != nil {
		return Config{}, fmt.Errorf("load configuration: %w", err)
	}
	return config, nil
}

// UsesHTTPS reports whether clients reach the server over TLS.
func (c Config) UsesHTTPS() bool {
	return strings.HasPrefix(c.PublicURL, "https://")
}

func (c Config) validate() error {
	violations := []error{c.validateTransport()}
	publicURL, err := url.Parse(c.PublicURL)
	if err != nil || publicURL.Host == "" || publicURL.Path != "" || !slices.Contains([]string{"http", "https"}, publicURL.Scheme) {
		violations = append(violations, fmt.Errorf("PUBLIC_URL %q is not an http or https origin", c.PublicURL))
	}
	if len(c.SigningKey) < minSigningKeyLength {
		violations = append(violations, fmt.Errorf("SIGNING_KEY has %d bytes, expected at least %d", len(c.SigningKey), minSigningKeyLength))
	}
	if !slices.Contains([]string{"starttls", "tls", "none"}, c.SMTP.Security) {
		violations = append(violations, fmt.Errorf("SMTP_SECURITY %q is not starttls, tls or none", c.SMTP.Security))
	}
	if _, err := mail.ParseAddress(c.SMTP.From); err != nil {
		violations = append(violations, fmt.Errorf("SMTP_FROM %q: %w", c.SMTP.From, err))
	}
	return errors.Join(violations...)
}
