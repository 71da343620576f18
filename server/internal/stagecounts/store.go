package stagecounts

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dateward/server/internal/database"
)

// Store writes uploads to PostgreSQL.
type Store struct {
	db *database.Database
}

// NewStore returns a Store on db.
func NewStore(db *database.Database) *Store {
	return &Store{db: db}
}

// SaveUpload inserts upload, or replaces the row of the same install and week.
func (s *Store) SaveUpload(ctx context.Context, upload Upload) error {
	return s.db.RunQuery(ctx, func(orm *gorm.DB) error {
		return orm.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "install_id"}, {Name: "week_key"}},
			UpdateAll: true,
		}).Create(&upload).Error
	})
}
