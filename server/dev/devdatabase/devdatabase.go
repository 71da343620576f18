// Package devdatabase creates and drops databases for development, tests and benchmarks.
package devdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultURL          = "postgres://localhost:5432/dateward_dev?sslmode=disable"
	maintenanceDatabase = "postgres"
	connectTimeout      = 10 * time.Second

	setupAdvice = "Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:5432/database " +
		"for a role that can create databases"
)

// PostgreSQL's SQLSTATE codes.
const (
	codeUniqueViolation   = "23505"
	codeDatabaseMissing   = "3D000"
	codeDuplicateDatabase = "42P04"
)

// Database is the address of a database that need not exist yet.
type Database struct {
	address url.URL
}

// Parse returns the database at databaseURL, or the default dev database when it is empty.
func Parse(databaseURL string) (Database, error) {
	address, err := url.Parse(cmp.Or(databaseURL, defaultURL))
	if err != nil || !strings.HasPrefix(address.Scheme, "postgres") || strings.Trim(address.Path, "/") == "" {
		return Database{}, errors.New("DATABASE_URL must have the form postgres://user:password@host:5432/database")
	}
	return Database{address: *address}, nil
}

// NewTemporary returns a randomly named database on the server of DATABASE_URL.
func NewTemporary() (Database, error) {
	configured, err := Parse(os.Getenv("DATABASE_URL"))
	if err != nil {
		return Database{}, err
	}
	return configured.withName("dateward_tmp_" + strings.ToLower(rand.Text())), nil
}

// URL returns the database's connection URL.
func (d Database) URL() string {
	return d.address.String()
}

// Name returns the database's name.
func (d Database) Name() string {
	return strings.TrimPrefix(d.address.Path, "/")
}

// CreateIfMissing creates the database unless it exists.
func (d Database) CreateIfMissing(ctx context.Context) error {
	err := d.execSQL(ctx, "SELECT 1")
	if hasErrorCode(err, codeDatabaseMissing) {
		err = d.ExecOnServer(ctx, "CREATE DATABASE "+pgx.Identifier{d.Name()}.Sanitize())
	}
	// Either code means that another process created the database at the same time.
	if err == nil || hasErrorCode(err, codeDuplicateDatabase, codeUniqueViolation) {
		return nil
	}
	return fmt.Errorf("%w\n%s", err, setupAdvice)
}

// Drop ends the database's connections and drops it.
func (d Database) Drop(ctx context.Context) error {
	return d.ExecOnServer(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{d.Name()}.Sanitize()+" WITH (FORCE)")
}

// ExecOnServer runs statement in the maintenance database of the same server.
func (d Database) ExecOnServer(ctx context.Context, statement string, args ...any) error {
	return d.withName(maintenanceDatabase).execSQL(ctx, statement, args...)
}

func (d Database) withName(name string) Database {
	d.address.Path = "/" + name
	return d
}

func (d Database) execSQL(ctx context.Context, statement string, args ...any) error {
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, d.URL())
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement, args...)
	return errors.Join(err, connection.Close(ctx))
}

func hasErrorCode(err error, codes ...string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(codes, postgresError.Code)
}
