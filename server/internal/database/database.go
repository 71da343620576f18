// Package database connects to PostgreSQL, migrates it and bounds each query.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"dateward/server/internal/config"
	"dateward/server/migrations"
)

const (
	connectTimeout        = 10 * time.Second
	maxConnectionLifetime = 30 * time.Minute

	migrationLockPollSeconds = 1
	migrationLockPollCount   = 300
)

// ErrUnavailable wraps every failed query.
var ErrUnavailable = errors.New("the database is unavailable")

// Database is a connection pool that replaces dropped connections automatically.
type Database struct {
	orm          *gorm.DB
	pool         *sql.DB
	queryTimeout time.Duration
}

// Open connects to cfg.URL and applies the pending migrations.
func Open(ctx context.Context, cfg config.Database) (*Database, error) {
	orm, err := gorm.Open(postgres.Open(cfg.URL), &gorm.Config{
		Logger:                 logger.Discard, // GORM's logger prints SQL with its values.
		SkipDefaultTransaction: true,           // Every write is a single statement.
		DisableAutomaticPing:   true,           // That ping has no timeout.
	})
	if err != nil {
		return nil, err
	}
	pool, err := orm.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(cfg.MaxConnections)
	pool.SetMaxIdleConns(cfg.MaxConnections)
	pool.SetConnMaxLifetime(maxConnectionLifetime)

	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(connectCtx); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	if err := applyMigrations(ctx, pool); err != nil {
		return nil, errors.Join(fmt.Errorf("apply migrations: %w", err), pool.Close())
	}
	return &Database{orm: orm, pool: pool, queryTimeout: cfg.QueryTimeout}, nil
}

// applyMigrations holds an advisory lock, so replicas can start at the same time.
func applyMigrations(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(
		lock.WithLockTimeout(migrationLockPollSeconds, migrationLockPollCount),
	)
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// RunQuery runs query under the query timeout, and wraps its failure in ErrUnavailable.
func (d *Database) RunQuery(ctx context.Context, query func(orm *gorm.DB) error) error {
	ctx, cancel := context.WithTimeout(ctx, d.queryTimeout)
	defer cancel()
	if err := query(d.orm.WithContext(ctx)); err != nil {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return nil
}

// Ping returns ErrUnavailable unless a query succeeds.
func (d *Database) Ping(ctx context.Context) error {
	return d.RunQuery(ctx, func(orm *gorm.DB) error {
		return orm.Exec("SELECT 1").Error
	})
}

// Close closes every connection.
func (d *Database) Close() error {
	return d.pool.Close()
}
