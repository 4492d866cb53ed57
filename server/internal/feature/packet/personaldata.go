package packet

import "capnora.app/server/internal/personaldata"

func declarePersonalData(registry *personaldata.Registry) {
	const belongsToOwnedPacket = "packet_id IN (SELECT id FROM packets WHERE owner_id = $1)"
	registry.AddOwnedTables("packets")
	registry.AddTables(
		personaldata.Table{Name: "packet_credentials", ExportCondition: belongsToOwnedPacket},
		personaldata.Table{Name: "packet_documents", ExportCondition: belongsToOwnedPacket},
	)
}
