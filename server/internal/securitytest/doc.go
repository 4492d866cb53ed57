// Package securitytest holds the tests that span every feature: the authorization matrix, limits, transport and secrets.
package securitytest
