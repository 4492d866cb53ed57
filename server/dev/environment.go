package main

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"net"
	"os"
	"path/filepath"

	"github.com/samber/lo"

	"capnora.app/server/internal/platform/postgres/postgrestest"
	"capnora.app/server/internal/servertest/localapp"
)

// dataDirectory is relative to the module's root, where the command runs.
const dataDirectory = "dev/data"

func loadEnvironment(ctx context.Context, isTemporary bool) (map[string]string, error) {
	listenAddress := cmp.Or(os.Getenv("LISTEN_ADDRESS"), ":8080")
	host, port, err := net.SplitHostPort(listenAddress)
	if err != nil {
		return nil, fmt.Errorf("parse LISTEN_ADDRESS: %w", err)
	}
	environment := map[string]string{
		"LISTEN_ADDRESS": listenAddress,
		"PUBLIC_URL":     cmp.Or(os.Getenv("PUBLIC_URL"), "http://"+net.JoinHostPort(cmp.Or(host, findNetworkAddress()), port)),
		"CORS_ORIGINS":   "*",
	}
	if isTemporary {
		return environment, nil
	}
	if err := postgrestest.CreateDatabaseIfMissing(ctx); err != nil {
		return nil, err
	}
	environment["DATABASE_URL"] = postgrestest.GetDatabaseURL()
	environment["STORAGE_DIRECTORY"] = cmp.Or(os.Getenv("STORAGE_DIRECTORY"), filepath.Join(dataDirectory, "files"))
	keys, err := loadKeys()
	return lo.Assign(environment, keys), err
}

// loadKeys keeps the keys between runs, since stored files and sessions depend on them.
func loadKeys() (keys map[string]string, err error) {
	path := filepath.Join(dataDirectory, "keys.json")
	content, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		content = lo.Must(json.Marshal(localapp.GenerateKeys()))
		err = errors.Join(os.MkdirAll(dataDirectory, 0o700), os.WriteFile(path, content, 0o600))
	}
	if err != nil {
		return nil, err
	}
	err = json.Unmarshal(content, &keys)
	return keys, err
}

// findNetworkAddress returns the address at which a phone on the same network reaches this machine.
func findNetworkAddress() string {
	for _, address := range lo.Must(net.InterfaceAddrs()) {
		if network, ok := address.(*net.IPNet); ok && network.IP.To4() != nil && network.IP.IsPrivate() {
			return network.IP.String()
		}
	}
	return "localhost"
}
