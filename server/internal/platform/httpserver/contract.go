package httpserver

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"capnora.app/server/internal/platform/problem"
)

const defaultMaxBodyBytes = 1 << 20

// Authenticator verifies an access token and returns a context that identifies its user.
type Authenticator func(ctx context.Context, accessToken string) (context.Context, error)

// EnforceContract limits the body, authenticates unless the operation has `security: []`, and then validates.
// It must run after routing, as in router.With(EnforceContract(…)).
func EnforceContract(contract *openapi3.T, authenticate Authenticator) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return HandleErrors(func(w http.ResponseWriter, r *http.Request) error {
			route, err := FindRoute(contract, r.Method, chi.RouteContext(r.Context()).RoutePattern())
			if err != nil {
				return err
			}
			r.Body = http.MaxBytesReader(w, r.Body, getMaxBodyBytes(route.Operation))
			if security := route.Operation.Security; security == nil || len(*security) > 0 {
				ctx, err := authenticate(r.Context(), strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
				if err != nil {
					return err
				}
				r = r.WithContext(ctx)
			}
			if err := validateRequest(r, route); err != nil {
				return convertValidationError(err)
			}
			next.ServeHTTP(w, r)
			return nil
		})
	}
}

// FindRoute returns the contract's operation for a chi route pattern.
func FindRoute(contract *openapi3.T, method, pattern string) (*routers.Route, error) {
	if method == http.MethodHead {
		method = http.MethodGet
	}
	pathItem := contract.Paths.Value(pattern)
	if pathItem == nil || pathItem.GetOperation(method) == nil {
		return nil, fmt.Errorf("find route: %s %s is not in the contract", method, pattern)
	}
	return &routers.Route{Spec: contract, Path: pattern, PathItem: pathItem, Method: method, Operation: pathItem.GetOperation(method)}, nil
}

// ParsePathID returns the UUID in the path parameter called name.
func ParsePathID(r *http.Request, name string) (uuid.UUID, error) {
	id, err := uuid.Parse(chi.URLParam(r, name))
	if err != nil {
		return uuid.Nil, problem.ErrNotFound
	}
	return id, nil
}

func getMaxBodyBytes(operation *openapi3.Operation) int64 {
	if limit, ok := operation.Extensions["x-max-body-bytes"].(float64); ok {
		return int64(limit)
	}
	return defaultMaxBodyBytes
}

// validateRequest checks parameters and JSON bodies. openapi3filter.ValidateRequest would also buffer uploads.
func validateRequest(r *http.Request, route *routers.Route) error {
	urlParams := chi.RouteContext(r.Context()).URLParams
	input := &openapi3filter.RequestValidationInput{
		Request: r, Route: route, PathParams: map[string]string{}, Options: &openapi3filter.Options{SkipSettingDefaults: true},
	}
	for index, key := range urlParams.Keys {
		input.PathParams[key] = urlParams.Values[index]
	}
	for _, parameters := range []openapi3.Parameters{route.PathItem.Parameters, route.Operation.Parameters} {
		for _, parameter := range parameters {
			if err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value); err != nil {
				return err
			}
		}
	}
	if body := route.Operation.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
		return openapi3filter.ValidateRequestBody(r.Context(), input, body.Value)
	}
	return nil
}
