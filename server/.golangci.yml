version: '2'
run:
  allow-parallel-runners: true
linters:
  enable: [bodyclose, depguard, errorlint, exhaustive, gocritic, misspell, nilerr, noctx, revive, testifylint, unconvert, unparam, usestdlibvars]
  settings:
    depguard:
      rules:
        platform:
          files: ['**/internal/platform/**', '!$test']
          list-mode: lax
          allow: [capnora.app/server/internal/platform]
          deny:
            - { pkg: capnora.app/server/internal, desc: platform is the lowest layer }
        shared:
          files: ['**/internal/{audit,authorization,db,personaldata,record,storedfile}/**', '!$test']
          deny:
            - { pkg: capnora.app/server/internal/feature, desc: imports point down }
        features:
          files: ['**/internal/feature/**', '!$test']
          deny:
            - { pkg: capnora.app/server/internal/app, desc: imports point down }
        production:
          files: ['**/server/{cmd,internal}/**', '!**/internal/servertest/**', '!$test']
          deny:
            - { pkg: capnora.app/server/dev, desc: production code holds no development tooling }
            - { pkg: capnora.app/server/internal/servertest, desc: production code holds no test tooling }
    errcheck:
      # Closing a file that was only read cannot lose data.
      exclude-functions: ['(io.Closer).Close', '(io.ReadCloser).Close', fmt.Fprintf, fmt.Fprintln]
    exhaustive:
      default-signifies-exhaustive: true
      ignore-types: 'go-pdfium'
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [capnora.app]
