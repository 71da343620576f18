package migrations_test

import (
	"database/sql"
	"testing"

	_ "github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/dev/devdatabase"
	"dateward/server/dev/testdatabase"
	"dateward/server/migrations"
)

// upgradeFromVersion2 writes a plausible, an implausible and a future upload under schema version 2,
// then migrates as the server does.
func upgradeFromVersion2(t *testing.T) devdatabase.Database {
	t.Helper()
	db := testdatabase.Create(t)
	pool, err := sql.Open("pgx", db.URL())
	require.NoError(t, err)
	defer pool.Close()
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), 2)
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), `INSERT INTO benchmark_uploads VALUES
		(gen_random_uuid(), '2025-W01', 9, 8, 5, 3, 2, 1),
		(gen_random_uuid(), '2025-W01', 0, 0, 0, 0, 0, 10000),
		(gen_random_uuid(), '9999-W01', 9, 8, 5, 3, 2, 1)`)
	require.NoError(t, err)

	testdatabase.OpenPool(t, db)
	return db
}

func TestUpgradeKeepsEveryUpload(t *testing.T) {
	assert.Len(t, testdatabase.DumpRows(t, upgradeFromVersion2(t), "benchmark_uploads"), 3)
}

func TestUpgradeOmitsStoredImplausibleAndFutureUploadsFromTheTotals(t *testing.T) {
	totals := testdatabase.DumpRows(t, upgradeFromVersion2(t), "weekly_stage_totals")

	assert.Equal(t, []string{"(2025-W01,1,9,8,5,3,2,1)"}, totals)
}
