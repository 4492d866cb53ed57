package securitytest_test

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/apiclient"
)

// serveWithTLS runs the server with httptest's certificate, and returns a client that trusts it.
func serveWithTLS(t *testing.T) apiclient.Client {
	source := httptest.NewTLSServer(nil)
	source.Close()
	writePEM := func(blockType string, content []byte) string {
		path := filepath.Join(t.TempDir(), "tls.pem")
		require.NoError(t, os.WriteFile(path, pem.EncodeToMemory(&pem.Block{Type: blockType, Bytes: content}), 0o600))
		return path
	}
	server := servertest.StartWithEnvironment(t, map[string]string{
		"PUBLIC_URL":           "https://capnora.example",
		"TLS_CERTIFICATE_FILE": writePEM("CERTIFICATE", source.Certificate().Raw),
		"TLS_KEY_FILE":         writePEM("PRIVATE KEY", lo.Must(x509.MarshalPKCS8PrivateKey(source.TLS.Certificates[0].PrivateKey))),
	})
	unusedPort := httptest.NewServer(nil)
	unusedPort.Close()
	server.Config.ListenAddress = unusedPort.Listener.Addr().String()

	ctx, stopServer := context.WithCancel(t.Context())
	serveResult := lo.Async(func() error { return server.Serve(ctx) })
	t.Cleanup(func() {
		stopServer()
		require.NoError(t, <-serveResult)
	})
	client := apiclient.Client{HTTP: source.Client(), BaseURL: "https://" + server.Config.ListenAddress}
	require.EventuallyWithT(t, func(attempt *assert.CollectT) {
		_, err := client.Download(ctx, "/healthz")
		assert.NoError(attempt, err)
	}, time.Minute, 20*time.Millisecond)
	return client
}

func TestServe_AcceptsOnlyTLS12OrLater(t *testing.T) {
	client := serveWithTLS(t)
	transport := client.HTTP.Transport.(*http.Transport).Clone()
	transport.TLSClientConfig.MinVersion, transport.TLSClientConfig.MaxVersion = tls.VersionTLS10, tls.VersionTLS11
	client.HTTP = &http.Client{Transport: transport}

	_, err := client.Download(t.Context(), "/healthz")

	assert.ErrorContains(t, err, "protocol version")
}

func TestRouter_SendsHSTSOnAnHTTPSOrigin(t *testing.T) {
	server := servertest.StartWithEnvironment(t, map[string]string{"PUBLIC_URL": "https://capnora.example"})

	header := server.NewClient("").Get("/missing").Header

	assert.Equal(t, "max-age=63072000; includeSubDomains", header.Get("Strict-Transport-Security"))
}

func TestRouter_ForbidsScriptsFramingCachingAndReferrers(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	packet := user.CreatePacket(servertest.Object{"credentialIds": []any{user.CreateCredential(nil).ID}})
	_, pagePath := user.CreateShareLink(packet.ID, nil)

	for _, path := range []string{pagePath, pagePath + "/packet.pdf", "/share/unknown", "/me", "/missing"} {
		header := user.Get(path).Header

		assert.Regexp(t, `^default-src 'none';.* frame-ancestors 'none'`, header.Get("Content-Security-Policy"), path)
		assert.NotContains(t, header.Get("Content-Security-Policy"), "script-src", path)
		assert.Equal(t, "no-store", header.Get("Cache-Control"), path)
		assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"), path)
	}
}

func TestRouter_AllowsOnlyTheListedOrigins(t *testing.T) {
	client := servertest.StartWithEnvironment(t, map[string]string{"CORS_ORIGINS": "https://portal.example"}).NewClient("")

	for origin, expected := range map[string]string{"https://portal.example": "https://portal.example", "https://other.example": ""} {
		client.Header.Set("Origin", origin)

		assert.Equal(t, expected, client.Get("/healthz").Header.Get("Access-Control-Allow-Origin"))
	}
}
