package app

import (
	"crypto/tls"
	"net"
	"net/http"
)

// acceptConnections blocks until server stops. It terminates TLS when a certificate is configured.
func (a *App) acceptConnections(server *http.Server, listener net.Listener) error {
	if a.Config.TLS.CertificateFile == "" {
		return server.Serve(listener)
	}
	server.TLSConfig = &tls.Config{MinVersion: tls.VersionTLS12}
	return server.ServeTLS(listener, a.Config.TLS.CertificateFile, a.Config.TLS.KeyFile)
}
