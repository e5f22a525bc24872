// Package server embeds the API description.
package server

import _ "embed" // For go:embed.

// OpenAPIDocument is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
