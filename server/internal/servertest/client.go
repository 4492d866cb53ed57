package servertest

import (
	"encoding/json"
	"net/http"
	"net/http/cookiejar"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/api"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/localapp"
)

// sessionRenewalInterval is shorter than the lifetime of an access token.
const sessionRenewalInterval = 10 * time.Minute

// Object is a JSON request body.
type Object = apiclient.Object

// Profile describes a user to create.
type Profile = localapp.Profile

// Client is one caller with its own cookies. Every response is validated against the contract.
type Client struct {
	// User is zero for an anonymous client.
	User   db.User
	Header http.Header

	server      *Server
	http        *http.Client
	mutex       sync.Mutex
	accessToken string
	signedInAt  time.Time
}

// Response is a reply that can check itself.
type Response struct {
	apiclient.Response
	// Duration runs from sending the request to reading the whole body.
	Duration time.Duration
	t        testing.TB
}

// NewClient returns a caller that sends accessToken. An empty token makes it anonymous.
func (s *Server) NewClient(accessToken string) *Client {
	httpClient := &http.Client{Jar: lo.Must(cookiejar.New(nil)), Transport: s.transport}
	return &Client{Header: http.Header{}, server: s, http: httpClient, accessToken: accessToken}
}

// CreateUser returns a signed-in CRNA in Texas. The client signs in again when the clock moves far.
func (s *Server) CreateUser() *Client {
	s.t.Helper()
	return s.CreateUserWith(Profile{})
}

// CreateUserWith is CreateUser for another profile.
func (s *Server) CreateUserWith(profile Profile) *Client {
	s.t.Helper()
	account, err := s.CreateAccount(s.t.Context(), profile)
	require.NoError(s.t, err)
	client := s.NewClient(account.Client.AccessToken)
	client.User, client.signedInAt = account.User, s.Clock.Now()
	return client
}

// Get sends a GET.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH.
func (c *Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send makes one request. body is as for apiclient.Client.Send.
func (c *Client) Send(method, path string, body any) Response {
	t := c.server.t
	t.Helper()
	client := apiclient.Client{HTTP: c.http, BaseURL: c.server.URL, AccessToken: c.getAccessToken(), Header: c.Header}
	startedAt := time.Now()
	response, err := client.Send(t.Context(), method, path, body)
	duration := time.Since(startedAt)
	require.NoError(t, err)
	require.NoError(t, c.server.validateResponse(response), "%s %s violates the contract", method, path)
	return Response{Response: response, Duration: duration, t: t}
}

func (c *Client) getAccessToken() string {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if now := c.server.Clock.Now(); !c.signedInAt.IsZero() && now.Sub(c.signedInAt) > sessionRenewalInterval {
		client, err := c.server.SignIn(c.server.t.Context(), c.User)
		require.NoError(c.server.t, err)
		c.accessToken, c.signedInAt = client.AccessToken, now
	}
	return c.accessToken
}

func (s *Server) validateResponse(response apiclient.Response) error {
	request := response.Request
	pattern := s.Router.Find(chi.NewRouteContext(), request.Method, request.URL.Path)
	if pattern == "" {
		return nil
	}
	route, err := httpserver.FindRoute(lo.Must(api.LoadContract()), request.Method, pattern)
	if err != nil {
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true, ExcludeResponseBody: !strings.Contains(response.Header.Get("Content-Type"), "json"),
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}

// RequireSuccess fails the test unless the status is 2xx, and returns the body.
func (r Response) RequireSuccess() []byte {
	r.t.Helper()
	require.NoError(r.t, r.CheckSuccess())
	return r.Body
}

// AssertProblem checks that the request was refused with status and code, and returns the problem.
func (r Response) AssertProblem(status int, code string) (refusal problem.Error) {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %.500s", r.Body)
	require.NoError(r.t, json.Unmarshal(r.Body, &refusal))
	assert.Equal(r.t, code, refusal.Code)
	return refusal
}

// AssertNotFound checks the reply for a record that is missing or belongs to someone else.
func (r Response) AssertNotFound() {
	r.t.Helper()
	r.AssertProblem(http.StatusNotFound, "not_found")
}

// AssertFieldError checks that the request was refused because of field.
func (r Response) AssertFieldError(field string) {
	r.t.Helper()
	assert.Contains(r.t, r.AssertProblem(http.StatusUnprocessableEntity, "validation_failed").FieldErrors, field)
}

// Decode returns the JSON body of a successful response.
func Decode[Body any](response Response) (body Body) {
	response.t.Helper()
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess(), &body))
	return body
}

// DecodeItems returns the items of a list response.
func DecodeItems[Item any](response Response) []Item {
	response.t.Helper()
	return Decode[struct{ Items []Item }](response).Items
}

// CountStatuses sends requestCount requests at once and counts the replies by status.
func CountStatuses(requestCount int, send func() Response) map[int]int {
	return lo.CountValues(parallel.Times(requestCount, func(int) int { return send().Status }))
}
