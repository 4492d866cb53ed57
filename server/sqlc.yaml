version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/db/queries
    gen:
      go:
        package: db
        out: internal/db
        sql_package: pgx/v5
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_copyfrom_file_name: copyfrom.gen.go
        output_batch_file_name: batch.gen.go
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        initialisms: [id, ip, url]
        overrides:
          # An organization's document has no owner, which reads as the nil UUID and so equals no user's id.
          - { column: documents.owner_id, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: date, go_type: capnora.app/server/internal/platform/calendar.Date }
          - db_type: date
            nullable: true
            go_type: { import: capnora.app/server/internal/platform/calendar, type: Date, pointer: true }
