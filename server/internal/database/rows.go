package database

import (
	"context"
	"database/sql"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/schema"
)

// FindRows is GORM's Find for the reads that must be fast. GORM builds the SQL and maps columns to
// fields, but pgx decodes the values, in a third of the time that they take through database/sql.
// Unlike with Find, a column that can be NULL needs a pointer field.
func FindRows[Row any](query *gorm.DB) ([]Row, error) {
	rows := []Row{}
	pool, isPool := query.Statement.ConnPool.(*sql.DB)
	if !isPool {
		// database/sql gives a transaction no access to its pgx connection.
		err := query.Find(&rows).Error
		return rows, err
	}
	built := query.Session(&gorm.Session{DryRun: true}).Find(&rows)
	if built.Error != nil {
		return nil, built.Error
	}
	statement := built.Statement
	connection, err := pool.Conn(statement.Context)
	if err != nil {
		return nil, err
	}
	defer connection.Close()
	err = connection.Raw(func(driverConnection any) error {
		result, err := driverConnection.(*stdlib.Conn).Conn().Query(statement.Context, statement.SQL.String(), statement.Vars...)
		if err == nil {
			rows, err = scanRows[Row](statement.Context, result, statement.Schema)
		}
		return err
	})
	return rows, err
}

func scanRows[Row any](ctx context.Context, result pgx.Rows, rowSchema *schema.Schema) ([]Row, error) {
	defer result.Close()
	var row Row
	var targets []any
	for _, column := range result.FieldDescriptions() {
		field := rowSchema.LookUpField(column.Name)
		if field == nil {
			return nil, fmt.Errorf("%T has no field for the column %s", row, column.Name)
		}
		targets = append(targets, getScanTarget(field.ReflectValueOf(ctx, reflect.ValueOf(&row))))
	}
	rows := []Row{}
	_, err := pgx.ForEachRow(result, targets, func() error {
		rows = append(rows, row)
		return nil
	})
	return rows, err
}

// getScanTarget points at field as its underlying type, which pgx decodes without a detour through text.
func getScanTarget(field reflect.Value) any {
	switch pointer := field.Addr().Interface().(type) {
	case *uuid.UUID:
		return (*[16]byte)(pointer)
	case *pq.StringArray:
		return (*[]string)(pointer)
	default:
		if field.Kind() == reflect.String {
			return field.Addr().Convert(reflect.TypeFor[*string]()).Interface()
		}
		return pointer
	}
}
