package stagecounts_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/dev/testdatabase"
	"dateward/server/internal/stagecounts"
)

func saveUpload(t *testing.T, store *stagecounts.Store, installID, weekKey, stageCounts string) {
	t.Helper()
	upload, err := parseUpload(installID, weekKey, stageCounts)
	require.NoError(t, err)
	require.NoError(t, store.SaveUpload(t.Context(), upload))
}

func TestRepeatedUploadReplacesEveryCountOfTheRow(t *testing.T) {
	db := testdatabase.Create(t)
	store := stagecounts.NewStore(testdatabase.OpenPool(t, db))
	saveUpload(t, store, installID, "2025-W01", "[9, 9, 9, 9, 9, 9]")

	saveUpload(t, store, installID, "2025-W01", "[5, 4, 3, 2, 1, 0]")

	expectedRows := []string{"(" + installID + ",2025-W01,5,4,3,2,1,0)"}
	assert.Equal(t, expectedRows, testdatabase.DumpRows(t, db, "benchmark_uploads"))
}

func TestWeeklyStageTotalsPoolsTheInstallsOfEachWeek(t *testing.T) {
	db := testdatabase.Create(t)
	store := stagecounts.NewStore(testdatabase.OpenPool(t, db))

	saveUpload(t, store, installID, "2025-W01", "[6, 5, 4, 3, 2, 1]")
	saveUpload(t, store, uuid.NewString(), "2025-W01", "[60, 50, 40, 30, 20, 10]")
	saveUpload(t, store, installID, "2025-W02", "[1, 0, 0, 0, 0, 0]")

	expectedRows := []string{"(2025-W01,2,66,55,44,33,22,11)", "(2025-W02,1,1,0,0,0,0,0)"}
	assert.Equal(t, expectedRows, testdatabase.DumpRows(t, db, "weekly_stage_totals"))
}
