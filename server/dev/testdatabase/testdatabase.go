// Package testdatabase gives a test its own database on the PostgreSQL server of DATABASE_URL.
// The test fails when that server is unreachable.
package testdatabase

import (
	"context"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"dateward/server/dev/devdatabase"
	"dateward/server/internal/config"
	"dateward/server/internal/database"
)

// Reserve returns a database that does not exist yet, and drops it after the test.
func Reserve(t *testing.T) devdatabase.Database {
	t.Helper()
	db, err := devdatabase.NewTemporary()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Drop(context.Background())) })
	return db
}

// Create returns an empty database, and drops it after the test.
func Create(t *testing.T) devdatabase.Database {
	t.Helper()
	db := Reserve(t)
	require.NoError(t, db.CreateIfMissing(t.Context()))
	return db
}

// OpenPool migrates db and returns a connection pool that closes after the test.
func OpenPool(t *testing.T, db devdatabase.Database) *database.Database {
	t.Helper()
	pool, err := database.Open(t.Context(), config.Database{URL: db.URL(), MaxConnections: 4, QueryTimeout: time.Minute})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	return pool
}

// QueryStrings returns the rows of a query that selects one text column.
func QueryStrings(t *testing.T, db devdatabase.Database, query string) []string {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), db.URL())
	require.NoError(t, err)
	defer connection.Close(t.Context())
	rows, err := connection.Query(t.Context(), query)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return values
}

// DumpRows returns each row of a table or view in PostgreSQL's text form, such as "(a,1)", sorted.
func DumpRows(t *testing.T, db devdatabase.Database, table string) []string {
	t.Helper()
	return QueryStrings(t, db, "SELECT entry::text FROM "+pgx.Identifier{table}.Sanitize()+" AS entry ORDER BY 1")
}

// DropConnections ends every connection to db, as a restart of PostgreSQL does.
func DropConnections(t *testing.T, db devdatabase.Database) {
	t.Helper()
	const statement = "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1"
	require.NoError(t, db.ExecOnServer(t.Context(), statement, db.Name()))
}
