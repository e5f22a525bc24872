package: openapi
output: openapi.gen.go
generate:
  gin-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
