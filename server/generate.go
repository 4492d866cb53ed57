// Package server holds the module's code generation directives that belong to no single package.
package server

//go:generate go tool -modfile=tools/generate.mod sqlc generate
//go:generate go run ./tools/contract
