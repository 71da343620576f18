// Package migrations embeds the versioned SQL that goose applies at start.
package migrations

import "embed"

// Files holds one SQL file for each schema version.
//
//go:embed *.sql
var Files embed.FS
