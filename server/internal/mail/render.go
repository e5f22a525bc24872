package mail

import (
	"embed"
	"errors"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
)

var (
	//go:embed templates
	templateFiles embed.FS
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt"))
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.html"))
)

// content is the plain text from which both parts of a message are rendered.
type content struct {
	Subject      string
	Heading      string
	Introduction string
	Details      []detail
	ActionLabel  string
	ActionURL    string
	Footer       string
}

type detail struct {
	Label string
	Value string
}

func renderMessage(recipient string, body content) (Message, error) {
	var text, html strings.Builder
	err := errors.Join(textTemplate.Execute(&text, body), htmlTemplate.Execute(&html, body))
	// Names and titles may hold line breaks, which a header cannot.
	subject := strings.Join(strings.Fields(body.Subject), " ")
	return Message{To: recipient, Subject: subject, Text: text.String(), HTML: html.String()}, err
}
