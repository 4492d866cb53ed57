// Command contract generates everything that derives from api/<feature>.yaml: the path index of
// api/openapi.yaml, and the *.gen.go files in each feature's package. It runs in the module's root.
package main

import (
	"context"
	_ "embed"
	"fmt"
	"log"
	"os"
	"os/exec"
	"path"
	"path/filepath"
	"regexp"
	"runtime"
	"slices"
	"strings"

	"golang.org/x/sync/errgroup"
)

const (
	modulePath      = "capnora.app/server"
	rootSpecPath    = "api/openapi.yaml"
	pathsKey        = "\npaths:\n"
	commonDirectory = "internal/platform/apitypes"
)

//go:embed routes.go.tmpl
var routesTemplate string

var (
	pathKeyPattern   = regexp.MustCompile(`(?m)^  (/\S*):$`)
	referencePattern = regexp.MustCompile(`(\w+\.yaml)#`)
)

func main() {
	if err := run(context.Background()); err != nil {
		log.Fatal(err)
	}
}

func run(ctx context.Context) error {
	specPaths, err := filepath.Glob("api/*.yaml")
	if err != nil {
		return err
	}
	specPaths = slices.DeleteFunc(specPaths, func(specPath string) bool { return filepath.ToSlash(specPath) == rootSpecPath })
	if err := writePathIndex(specPaths); err != nil {
		return fmt.Errorf("write path index: %w", err)
	}
	return generatePackages(ctx, specPaths)
}

func writePathIndex(specPaths []string) error {
	root, err := os.ReadFile(rootSpecPath)
	if err != nil {
		return err
	}
	header, _, _ := strings.Cut(string(root), pathsKey)
	output := []byte(header + pathsKey)
	for _, specPath := range specPaths {
		spec, err := os.ReadFile(specPath)
		if err != nil {
			return err
		}
		for _, match := range pathKeyPattern.FindAllStringSubmatch(string(spec), -1) {
			pointer := strings.ReplaceAll(match[1], "/", "~1")
			output = fmt.Appendf(output, "  %s: { $ref: '%s#/paths/%s' }\n", match[1], filepath.Base(specPath), pointer)
		}
	}
	return os.WriteFile(rootSpecPath, output, 0o600)
}

func generatePackages(ctx context.Context, specPaths []string) error {
	generatorPath, err := buildGenerator(ctx)
	if err != nil {
		return fmt.Errorf("build oapi-codegen: %w", err)
	}
	var group errgroup.Group
	group.SetLimit(runtime.NumCPU())
	for _, specPath := range specPaths {
		group.Go(func() error {
			importMappings, err := listImportMappings(specPath)
			if err != nil {
				return err
			}
			directory := getPackageDirectory(specPath)
			if err := os.MkdirAll(directory, 0o750); err != nil {
				return err
			}
			output, err := exec.CommandContext(ctx, generatorPath,
				"-config", "tools/oapi-codegen.yaml", "-import-mapping", strings.Join(importMappings, ","),
				"-package", path.Base(directory), "-o", path.Join(directory, "api.gen.go"), specPath).CombinedOutput()
			if err != nil {
				return fmt.Errorf("run oapi-codegen on %s: %w: %s", specPath, err, output)
			}
			if directory == commonDirectory {
				return nil
			}
			return os.WriteFile(path.Join(directory, "routes.gen.go"), fmt.Appendf(nil, routesTemplate, path.Base(directory)), 0o600)
		})
	}
	return group.Wait()
}

// buildGenerator returns the path of oapi-codegen, which `go tool` takes longer to resolve than to run.
func buildGenerator(ctx context.Context) (string, error) {
	arguments := []string{"tool", "-n", "-modfile=tools/generate.mod", "oapi-codegen"}
	// The call that builds the tool prints a temporary path. A later call prints the cached one.
	if err := exec.CommandContext(ctx, "go", arguments...).Run(); err != nil {
		return "", err
	}
	output, err := exec.CommandContext(ctx, "go", arguments...).Output()
	return strings.TrimSpace(string(output)), err
}

// listImportMappings maps each file that specPath refers to, as "<file>:<import path>".
func listImportMappings(specPath string) ([]string, error) {
	spec, err := os.ReadFile(specPath)
	if err != nil {
		return nil, err
	}
	var mappings []string
	for _, match := range referencePattern.FindAllStringSubmatch(string(spec), -1) {
		mappings = append(mappings, match[1]+":"+path.Join(modulePath, getPackageDirectory(match[1])))
	}
	return mappings, nil
}

func getPackageDirectory(specPath string) string {
	name := strings.TrimSuffix(filepath.Base(specPath), ".yaml")
	if name == "common" {
		return commonDirectory
	}
	return "internal/feature/" + name
}
