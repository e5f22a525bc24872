// Package testutil starts the real application on a database of its own for each test.
package testutil

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"daymark/server/migrations"
)

const defaultDatabaseURL = "postgres://postgres:postgres@127.0.0.1:5432/postgres?sslmode=disable"

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, db *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, db)
}

// CreateDatabase clones the migrated template on DATABASE_URL's server and returns the clone's URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err, "DATABASE_URL")
	password, _ := serverURL.User.Password()
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}
