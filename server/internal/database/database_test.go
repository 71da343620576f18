package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"dateward/server/dev/testdatabase"
	"dateward/server/internal/config"
	"dateward/server/internal/database"
)

func TestConcurrentInstancesApplyEachMigrationOnce(t *testing.T) {
	db := testdatabase.Create(t)

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error {
			pool, err := database.Open(t.Context(), config.Database{URL: db.URL(), MaxConnections: 1})
			if err != nil {
				return err
			}
			return pool.Close()
		})
	}

	require.NoError(t, instances.Wait())
	const query = "SELECT DISTINCT count(*)::text FROM goose_db_version WHERE version_id > 0 GROUP BY version_id"
	assert.Equal(t, []string{"1"}, testdatabase.QueryStrings(t, db, query))
}

func TestOpenFailsWhenTheDatabaseIsMissing(t *testing.T) {
	db := testdatabase.Reserve(t)

	_, err := database.Open(t.Context(), config.Database{URL: db.URL(), MaxConnections: 1})

	assert.ErrorContains(t, err, db.Name())
}

func TestRunQueryCancelsAQueryThatHangs(t *testing.T) {
	cfg := config.Database{URL: testdatabase.Create(t).URL(), MaxConnections: 1, QueryTimeout: 50 * time.Millisecond}
	pool, err := database.Open(t.Context(), cfg)
	require.NoError(t, err)
	defer pool.Close()

	err = pool.RunQuery(t.Context(), func(orm *gorm.DB) error { return orm.Exec("SELECT pg_sleep(60)").Error })

	assert.ErrorIs(t, err, database.ErrUnavailable)
}
