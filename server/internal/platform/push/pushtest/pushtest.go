// Package pushtest provides a loopback fake of APNs and FCM that checks each request's authentication.
package pushtest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	keyID       = "ABC123DEFG"
	teamID      = "DEF123GHIJ"
	accessToken = "fake-access-token"
)

var (
	getAPNsKey = sync.OnceValue(func() *ecdsa.PrivateKey { return lo.Must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader)) })
	getFCMKey  = sync.OnceValue(func() *rsa.PrivateKey { return lo.Must(rsa.GenerateKey(rand.Reader, 2048)) })
)

// Request is a message that the fake accepted.
type Request struct {
	Path   string
	Header http.Header
	Body   string
}

// Refusal is an error reply.
type Refusal struct {
	Status     int
	RetryAfter string
	Body       string
}

// FakeService answers as both services.
type FakeService struct {
	// Environment holds the settings that point the server at the fake.
	Environment map[string]string

	t        *testing.T
	mutex    sync.Mutex
	refusal  *Refusal
	accepted []Request
}

// Start returns a FakeService that stops when the test ends.
func Start(t *testing.T) *FakeService {
	service := &FakeService{t: t}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /3/device/{token}", service.handleAPNsMessage)
	mux.HandleFunc("POST /token", service.issueAccessToken)
	mux.HandleFunc("POST /v1/projects/capnora-test/messages:send", service.handleFCMMessage)
	server := httptest.NewUnstartedServer(mux)
	server.Config.Protocols = new(http.Protocols)
	server.Config.Protocols.SetHTTP1(true)
	server.Config.Protocols.SetUnencryptedHTTP2(true)
	server.Start()
	t.Cleanup(server.Close)
	account := lo.Must(json.Marshal(map[string]string{
		"project_id": "capnora-test", "client_email": "push@example.com", "private_key": string(encodeKey(getFCMKey())), "token_uri": server.URL + "/token",
	}))
	service.Environment = map[string]string{
		"APNS_URL": server.URL, "APNS_KEY_FILE": writeFile(t, encodeKey(getAPNsKey())), "APNS_KEY_ID": keyID, "APNS_TEAM_ID": teamID,
		"FCM_URL": server.URL, "FCM_SERVICE_ACCOUNT_FILE": writeFile(t, account),
	}
	return service
}

// SetRefusal makes the fake answer every message with refusal. nil makes it accept them again.
func (s *FakeService) SetRefusal(refusal *Refusal) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.refusal = refusal
}

// ListAccepted returns the accepted messages, oldest first.
func (s *FakeService) ListAccepted() []Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.accepted)
}

func (s *FakeService) handleAPNsMessage(w http.ResponseWriter, r *http.Request) {
	assert.Equal(s.t, 2, r.ProtoMajor)
	token, err := jwt.Parse(strings.TrimPrefix(r.Header.Get("Authorization"), "bearer "),
		func(*jwt.Token) (any, error) { return getAPNsKey().Public(), nil }, jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer(teamID))
	if assert.NoError(s.t, err) {
		assert.Equal(s.t, keyID, token.Header["kid"])
	}
	s.answerMessage(w, r)
}

func (s *FakeService) issueAccessToken(w http.ResponseWriter, r *http.Request) {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(r.FormValue("assertion"), claims, func(*jwt.Token) (any, error) { return getFCMKey().Public(), nil })
	if assert.NoError(s.t, err) {
		assert.Equal(s.t, "https://www.googleapis.com/auth/firebase.messaging", claims["scope"])
	}
	fmt.Fprintf(w, `{"access_token": %q, "token_type": "Bearer", "expires_in": 3600}`, accessToken)
}

func (s *FakeService) handleFCMMessage(w http.ResponseWriter, r *http.Request) {
	assert.Equal(s.t, "Bearer "+accessToken, r.Header.Get("Authorization"))
	s.answerMessage(w, r)
}

func (s *FakeService) answerMessage(w http.ResponseWriter, r *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.refusal == nil {
		s.accepted = append(s.accepted, Request{Path: r.URL.Path, Header: r.Header, Body: string(lo.Must(io.ReadAll(r.Body)))})
		return
	}
	w.Header().Set("Retry-After", s.refusal.RetryAfter)
	w.WriteHeader(s.refusal.Status)
	fmt.Fprintln(w, s.refusal.Body)
}

func encodeKey(key any) []byte {
	return pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: lo.Must(x509.MarshalPKCS8PrivateKey(key))})
}

func writeFile(t *testing.T, content []byte) string {
	path := filepath.Join(t.TempDir(), "key")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}
