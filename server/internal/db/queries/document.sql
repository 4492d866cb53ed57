-- name: CreateDocument :one
INSERT INTO documents (id, owner_id, name, mime_type, size_bytes, sha256, storage_key, uploaded_at, updated_at)
VALUES (@id, @owner_id, @name, @mime_type, @size_bytes, @sha256, @storage_key, @now, @now)
RETURNING *;

-- name: GetDocument :one
SELECT * FROM documents WHERE id = $1;

-- name: ListDocuments :many
SELECT * FROM documents WHERE owner_id = @owner_id AND id > @after_id ORDER BY id LIMIT @row_limit::integer;

-- name: ListDocumentsByID :many
SELECT * FROM documents WHERE id = ANY (@ids::uuid[]);

-- name: LockOwnedDocuments :many
SELECT id FROM documents WHERE owner_id = @owner_id AND id = ANY (@ids::uuid[]) FOR KEY SHARE;

-- name: SumDocumentBytes :one
SELECT coalesce(sum(size_bytes), 0)::bigint FROM documents WHERE owner_id = $1;

-- name: UpdateDocument :exec
-- updated_at orders the owner's edits. Processing leaves it alone, or it would make a queued edit stale.
UPDATE documents
SET name = coalesce(sqlc.narg(name), name), tags = coalesce(sqlc.narg(tags), tags), updated_at = @updated_at
WHERE id = @id;

-- name: SetDocumentRenditions :execrows
UPDATE documents
SET processing_state = 'ready', rejection = NULL, page_count = @page_count, pdf_key = @pdf_key,
    pdf_size_bytes = @pdf_size_bytes, thumbnail_key = @thumbnail_key, original_shareable = @original_shareable
WHERE id = @id AND processing_state <> 'ready';

-- name: SetDocumentRejection :exec
UPDATE documents SET processing_state = @processing_state, rejection = @rejection,
    original_shareable = @original_shareable
WHERE id = @id AND processing_state <> 'ready';

-- name: DeleteDocument :exec
DELETE FROM documents WHERE id = $1;

-- name: ListDocumentReferences :many
SELECT (CASE WHEN c.version_id = c.current_version_id THEN 'credential' ELSE 'earlier_version' END)::text AS kind,
       c.id, c.title AS name
FROM credential_attachments a JOIN credential_records c ON c.version_id = a.version_id
WHERE a.document_id = $1
UNION
SELECT 'packet', p.id, p.name
FROM packet_documents d JOIN packets p ON p.id = d.packet_id
WHERE d.document_id = $1
UNION
SELECT 'expense', e.id, coalesce(e.purpose, e.tax_category)
FROM expense_entries e
WHERE e.receipt_file_id = $1
UNION
SELECT 'message', o.id, o.name
FROM messages m JOIN organizations o ON o.id = m.organization_id
WHERE m.document_id = $1
UNION
SELECT 'packet', p.id, p.name
FROM credential_attachments a
JOIN credentials c ON c.current_version_id = a.version_id
JOIN packet_credentials pc ON pc.credential_id = c.id
JOIN packets p ON p.id = pc.packet_id
WHERE a.document_id = $1
ORDER BY 1, 3;
