// Package database connects to PostgreSQL and provides transactions and keyset pagination.
package database

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"daymark/server/internal/apperror"
)

const (
	poolSize       = 20
	connectTimeout = 2 * time.Second
	// insertBatchSize keeps a multi-row INSERT below PostgreSQL's limit of 65,535 parameters.
	insertBatchSize = 1000
)

// Open returns a connection pool whose timestamps are read in UTC.
func Open(databaseURL string, getNow func() time.Time) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.ConnectTimeout = connectTimeout
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(scanTimestampsInUTC))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		CreateBatchSize:        insertBatchSize,
		NowFunc:                getNow,
		// GORM's logger prints bound values, which include credentials and message text.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return db, nil
}

func scanTimestampsInUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// TakeRow returns the query's single row, or a not_found error that names resourceName.
func TakeRow[Row any](query *gorm.DB, resourceName string) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NewNotFound(resourceName)
	}
	return row, err
}

// IsUnavailable reports whether err means that PostgreSQL cannot be reached.
func IsUnavailable(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// Class 53 is "insufficient resources"; 57P is a shutdown or a start-up in progress.
		return strings.HasPrefix(serverError.Code, "53") || strings.HasPrefix(serverError.Code, "57P")
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.DeadlineExceeded)
}
