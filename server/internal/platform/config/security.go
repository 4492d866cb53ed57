package config

import (
	"errors"
	"fmt"
	"strings"
)

// TLS holds the PEM files with which the server terminates TLS itself.
type TLS struct {
	CertificateFile string `env:"CERTIFICATE_FILE"`
	KeyFile         string `env:"KEY_FILE"`
}

// RateLimits holds how many requests of each kind one caller may make in ten minutes.
// The defaults per network address leave room for 200 people who share it.
type RateLimits struct {
	SignInsPerAddress         int `env:"SIGN_INS" envDefault:"2000"`
	CodesPerAddress           int `env:"CODES" envDefault:"600"`
	SharedDownloadsPerAddress int `env:"SHARED_DOWNLOADS" envDefault:"600"`
	InvitationsPerUser        int `env:"INVITATIONS" envDefault:"60"`
	UploadsPerUser            int `env:"UPLOADS" envDefault:"300"`
	PacketBuildsPerUser       int `env:"PACKET_BUILDS" envDefault:"60"`
}

// HasTLSTermination reports whether the server or a named proxy terminates TLS, as in any deployment.
func (c Config) HasTLSTermination() bool {
	return c.TLS.CertificateFile != "" || len(c.TrustedProxies) > 0
}

func (c Config) validateTransport() error {
	var violations []error
	if (c.TLS.CertificateFile == "") != (c.TLS.KeyFile == "") {
		violations = append(violations, errors.New("TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together"))
	}
	if c.TLS.CertificateFile != "" && !c.UsesHTTPS() {
		violations = append(violations, fmt.Errorf("PUBLIC_URL %q is not https, although TLS_CERTIFICATE_FILE is set", c.PublicURL))
	}
	for _, origin := range c.CORSOrigins {
		if c.HasTLSTermination() && strings.Contains(origin, "*") {
			violations = append(violations, fmt.Errorf("CORS_ORIGINS has the wildcard %q, expected explicit origins", origin))
		}
	}
	return errors.Join(violations...)
}
