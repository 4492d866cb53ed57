package credential

import "capnora.app/server/internal/personaldata"

func declarePersonalData(registry *personaldata.Registry) {
	registry.AddOwnedTables("credentials")
	registry.AddTables(
		personaldata.Table{Name: "credential_versions", ExportCondition: "credential_id IN (SELECT id FROM credentials WHERE owner_id = $1)"},
		personaldata.Table{Name: "credential_attachments", ExportCondition: "document_id IN (SELECT id FROM documents WHERE owner_id = $1)"},
	)
}
