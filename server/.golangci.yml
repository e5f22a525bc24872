version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - misspell
    - nilerr
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - depguard
  settings:
    misspell:
      ignore-rules: [cancelled, cancelling]
    depguard:
      rules:
        socket-io:
          files: ['!**/internal/realtime/**', '!**/internal/testutil/**', '!**/cmd/loadtest/**', '!$test']
          deny:
            - pkg: github.com/zishang520
              desc: internal/realtime is the only importer of Socket.IO
        asynq:
          files: ['!**/internal/jobs/**']
          deny:
            - pkg: github.com/hibiken/asynq
              desc: internal/jobs is the only importer of asynq
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [daymark/server]
