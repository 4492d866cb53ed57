generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer-on-container-types: true
  # Operations tagged "raw" have plain chi handlers.
  exclude-tags: [raw]
  type-mapping:
    string:
      formats:
        date: { type: calendar.Date, import: capnora.app/server/internal/platform/calendar }
additional-imports:
  - package: capnora.app/server/internal/platform/calendar
