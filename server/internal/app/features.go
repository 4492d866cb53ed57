package app

import (
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/feature/auth"
	"capnora.app/server/internal/feature/catalog"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/feature/health"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/feature/packet"
	"capnora.app/server/internal/feature/sharelink"
)

func registerFeatures(registry *feature.Registry, dependencies feature.Dependencies) {
	packetBuilder := packet.NewBuilder(dependencies)

	account.Register(registry, dependencies)
	auth.Register(registry, dependencies)
	catalog.Register(registry)
	credential.Register(registry, dependencies)
	document.Register(registry, dependencies)
	health.Register(registry, dependencies)
	notification.Register(registry, dependencies)
	packet.Register(registry, dependencies, packetBuilder)
	sharelink.Register(registry, dependencies, packetBuilder)
}
