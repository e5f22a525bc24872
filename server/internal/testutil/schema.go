package testutil

import (
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/samber/lo"

	"daymark/server"
)

// LoadOpenAPIDocument returns the parsed openapi.yaml.
var LoadOpenAPIDocument = sync.OnceValue(func() *openapi3.T {
	return lo.Must(openapi3.NewLoader().LoadFromData(server.OpenAPIDocument))
})

var loadSchemaRouter = sync.OnceValue(func() routers.Router {
	return lo.Must(legacy.NewRouter(LoadOpenAPIDocument()))
})

func validateResponse(request *http.Request, response Response) error {
	route, pathParameters, err := loadSchemaRouter().FindRoute(request)
	if err != nil {
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.Contains(response.Header.Get("Content-Type"), "json")},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
