package account

import (
	"context"
	"net/http"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/httpserver"
)

func (h *handler) GetExportSummary(ctx context.Context, _ GetExportSummaryRequestObject) (GetExportSummaryResponseObject, error) {
	fileCount, sizeBytes, err := h.exporter.MeasureFiles(ctx, authorization.GetUserID(ctx))
	return GetExportSummary200JSONResponse{FileCount: fileCount, FileSizeBytes: sizeBytes}, err
}

func (h *handler) downloadExport(w http.ResponseWriter, r *http.Request) error {
	ctx := r.Context()
	userID := authorization.GetUserID(ctx)
	err := h.Database.Transact(ctx, func(tx *db.Tx) error { return audit.RecordOwnAction(ctx, tx, userID, "account.exported", userID) })
	if err != nil {
		return err
	}
	httpserver.Download{ContentType: "application/zip", FileName: "Capnora export.zip"}.SetHeaders(w)
	return h.exporter.WriteArchive(ctx, w, userID)
}
