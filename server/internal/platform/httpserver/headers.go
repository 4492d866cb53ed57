package httpserver

import (
	"net/http"

	"capnora.app/server/internal/platform/config"
)

const (
	// defaultContentSecurityPolicy lets a response load and run nothing. A page replaces it with its own.
	defaultContentSecurityPolicy = "default-src 'none'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
	// inlineContentSecurityPolicy adds what a browser's own viewer needs to display a PDF or an image.
	inlineContentSecurityPolicy = defaultContentSecurityPolicy + "; object-src 'self'; img-src 'self'; style-src 'unsafe-inline'"
)

func setSecurityHeaders(settings config.Config) func(http.Handler) http.Handler {
	headers := map[string]string{
		"Cache-Control":           "no-store",
		"Content-Security-Policy": defaultContentSecurityPolicy,
		"Referrer-Policy":         "no-referrer",
		"X-Content-Type-Options":  "nosniff",
		"X-Robots-Tag":            "noindex, nofollow",
	}
	if settings.UsesHTTPS() {
		headers["Strict-Transport-Security"] = "max-age=63072000; includeSubDomains"
	}
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			for name, value := range headers {
				w.Header().Set(name, value)
			}
			next.ServeHTTP(w, r)
		})
	}
}
