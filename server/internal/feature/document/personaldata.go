package document

import "capnora.app/server/internal/personaldata"

func declarePersonalData(registry *personaldata.Registry) {
	registry.AddTables(personaldata.Table{
		Name: "documents", ExportCondition: "owner_id = $1", OmittedColumns: []string{"pdf_key", "thumbnail_key"},
		FileQuery: "SELECT storage_key, name, mime_type FROM documents WHERE owner_id = $1",
	})
}
