package mail

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"time"

	"daymark/server/internal/booking"
	"daymark/server/internal/database"
	"daymark/server/internal/localtime"
	"daymark/server/internal/model"
	"daymark/server/internal/money"
	"daymark/server/internal/openapi"
)

const (
	dateLayout     = "2 Jan 2006"
	dateTimeLayout = "Mon 2 Jan 2006, 15:04"

	notificationFooter = "You can turn these e-mails off in Daymark, under Account."
)

var errObsolete = errors.New("e-mail became obsolete while queued")

func (s *Service) buildContent(ctx context.Context, email model.QueuedEmail) (content, error) {
	switch email.Kind {
	case model.EmailKindPasswordReset:
		return s.buildResetContent(ctx, email)
	case string(openapi.PartnerNotificationTypeSettlementFailed):
		return s.buildSettlementContent(ctx, email)
	default:
		return s.buildBookingContent(ctx, email)
	}
}

func (s *Service) buildResetContent(ctx context.Context, email model.QueuedEmail) (content, error) {
	code, err := s.Auth.CreateResetCode(ctx, email.UserID)
	return content{
		Subject:      "Reset your Daymark password",
		Heading:      "Reset your password",
		Introduction: "Choose a new password with the link below. It works once, for one hour.",
		ActionLabel:  "Choose a new password",
		ActionURL:    s.PublicURL + "/auth/reset?code=" + code,
		Footer:       "If you didn’t ask for this, ignore this e-mail. Your password stays the same.",
	}, err
}

func (s *Service) buildSettlementContent(ctx context.Context, email model.QueuedEmail) (content, error) {
	settlement, err := database.TakeRow[model.Settlement](s.Store.NewQuery(ctx).Where("id = ?", email.SettlementID), "settlement")
	if err != nil {
		return content{}, err
	}
	amount := money.FormatDisplay(settlement.GrossMinor-settlement.FeeMinor, settlement.Currency)
	details := []detail{
		{"Amount", amount},
		{"Period", settlement.PeriodStart.Format(dateLayout) + " to " + settlement.PeriodEnd.Format(dateLayout)},
		{"Bookings", strconv.Itoa(settlement.BookingCount)},
	}
	if settlement.FailureReason != nil {
		details = append(details, detail{"Reason", *settlement.FailureReason})
	}
	return content{
		Subject:      "Your settlement of " + amount + " failed",
		Heading:      "A settlement didn’t go through",
		Introduction: "The money is still owed to you. You can follow this settlement in Daymark, under Earnings.",
		Details:      details,
		Footer:       notificationFooter,
	}, nil
}

func (s *Service) buildBookingContent(ctx context.Context, email model.QueuedEmail) (content, error) {
	db := s.Store.NewQuery(ctx)
	row, err := database.TakeRow[model.Booking](db.Where("id = ?", email.BookingID), "booking")
	if err != nil {
		return content{}, err
	}
	offering, err := database.TakeRow[model.Offering](db.Where("id = ?", row.OfferingID), "offering")
	if err != nil {
		return content{}, err
	}
	location, err := localtime.LoadLocation(offering.Timezone)
	if err != nil {
		return content{}, err
	}
	canAnswer := booking.CanAnswer(&row, s.Store.GetNow())
	heading, introduction, err := describeBookingChange(openapi.PartnerNotificationType(email.Kind), row.TravelerFirstName, canAnswer)
	details := []detail{
		{"Offering", offering.Title},
		{"When", formatLocalTime(row.StartsAt, location)},
		{"Guests", strconv.Itoa(row.Participants)},
		{"Total", money.FormatDisplay(row.TotalMinor, row.Currency)},
		{"Reference", row.Reference},
	}
	if canAnswer {
		details = append(details, detail{"Answer by", formatLocalTime(row.ResponseDeadlineAt, location)})
	}
	return content{
		Subject: heading + ": " + offering.Title, Heading: heading, Introduction: introduction, Details: details, Footer: notificationFooter,
	}, err
}

func describeBookingChange(kind openapi.PartnerNotificationType, travelerName string, canAnswer bool) (heading, introduction string, err error) {
	switch kind {
	case openapi.PartnerNotificationTypeBookingRequested:
		return "New request from " + travelerName, "Open Daymark to accept or decline. Requests without an answer are declined automatically.", nil
	case openapi.PartnerNotificationTypeBookingConfirmed:
		return "New booking from " + travelerName, "It’s paid and confirmed. There’s nothing you need to do.", nil
	case openapi.PartnerNotificationTypeBookingCancelled:
		return travelerName + " cancelled", "Their seats are free again.", nil
	case openapi.PartnerNotificationTypeRequestExpiring:
		if !canAnswer {
			return "", "", errObsolete
		}
		return travelerName + "’s request expires soon", "Accept or decline in Daymark before the time below, or it’s declined automatically.", nil
	default:
		return "", "", fmt.Errorf("e-mail kind %q has no content", kind)
	}
}

func formatLocalTime(instant time.Time, location *time.Location) string {
	return fmt.Sprintf("%s (%s)", instant.In(location).Format(dateTimeLayout), location)
}
