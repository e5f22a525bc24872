// Package config reads and validates the environment variables.
package config

import (
	"fmt"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// Config is the server's configuration. No secret has a default.
type Config struct {
	DatabaseURL            string        `env:"DATABASE_URL,notEmpty"`
	RedisURL               string        `env:"REDIS_URL,notEmpty"`
	HTTPAddr               string        `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddr            string        `env:"METRICS_ADDR"`
	RequestTimeout         time.Duration `env:"REQUEST_TIMEOUT" envDefault:"10s" validate:"min=1s,max=50s"`
	PublicURL              string        `env:"PUBLIC_URL,notEmpty" validate:"http_url"`
	JWTSecret              string        `env:"JWT_SECRET,notEmpty" validate:"min=32"`
	ConsumerAPIKey         string        `env:"CONSUMER_API_KEY,notEmpty" validate:"min=16"`
	BackOfficeAPIKey       string        `env:"BACK_OFFICE_API_KEY,notEmpty" validate:"min=16,nefield=ConsumerAPIKey"`
	PhotoDirectory         string        `env:"PHOTO_DIRECTORY,notEmpty"`
	SMTPHost               string        `env:"SMTP_HOST,notEmpty"`
	SMTPPort               int           `env:"SMTP_PORT" envDefault:"587" validate:"min=1,max=65535"`
	SMTPTLS                string        `env:"SMTP_TLS" envDefault:"required" validate:"oneof=required none"`
	SMTPUsername           string        `env:"SMTP_USERNAME"`
	SMTPPassword           string        `env:"SMTP_PASSWORD"`
	MailFrom               string        `env:"MAIL_FROM,notEmpty"`
	TrustedProxies         []string      `env:"TRUSTED_PROXIES" validate:"dive,ip|cidr"`
	AuthRateLimitPerMinute int           `env:"AUTH_RATE_LIMIT_PER_MINUTE" envDefault:"20" validate:"min=1"`
}

// Load reads the process environment. Its error names each missing or invalid variable.
func Load() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return name
	})
	if err := validate.Struct(config); err != nil {
		return Config{}, fmt.Errorf("validate configuration: %w", err)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, nil
}
