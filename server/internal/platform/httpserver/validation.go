package httpserver

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
)

// kin-openapi keeps formats in a global table. By default it ignores "uuid" and accepts February 30.
func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(func(value string) error {
		_, err := calendar.ParseDate(value)
		return err
	}))
}

// convertValidationError names the invalid field without repeating its value.
func convertValidationError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return tooLarge
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return problem.ErrMalformed
	}
	field := strings.Join(schemaError.JSONPointer(), ".")
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	return problem.NewFieldError(field, describeViolation(schemaError))
}

func describeViolation(err *openapi3.SchemaError) string {
	switch err.SchemaField {
	case "required":
		return "This is required."
	case "minLength":
		return fmt.Sprintf("Use at least %d characters.", err.Schema.MinLength)
	case "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *err.Schema.MaxLength)
	case "minimum":
		return fmt.Sprintf("Enter %.10g or more.", *err.Schema.Min)
	case "maximum":
		return fmt.Sprintf("Enter %.10g or less.", *err.Schema.Max)
	case "minItems":
		return fmt.Sprintf("Choose at least %d.", err.Schema.MinItems)
	case "maxItems":
		return fmt.Sprintf("Choose at most %d.", *err.Schema.MaxItems)
	default:
		return "This value isn’t valid."
	}
}
