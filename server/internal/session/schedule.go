package session

import (
	"fmt"
	"slices"
	"time"

	"github.com/samber/lo"

	"daymark/server/internal/localtime"
	"daymark/server/internal/openapi"
)

const (
	startTimeLayout = "15:04"
	// maxYear keeps every endsAt within the four-digit years of RFC 3339.
	maxYear = 9998
)

// expandSchedule returns the distinct instants that input describes in location, in ascending order.
func expandSchedule(input openapi.ScheduleInput, location *time.Location) ([]time.Time, error) {
	timesOfDay, err := parseTimesOfDay(input.StartTimes)
	if err != nil {
		return nil, err
	}
	dates, err := listDates(input, maxSessionsPerRequest/len(timesOfDay))
	if err != nil {
		return nil, err
	}
	var instants []time.Time
	for _, date := range dates {
		for _, timeOfDay := range timesOfDay {
			instants = append(instants, localtime.ResolveLocalTime(date.Add(timeOfDay), location))
		}
	}
	// A time that a clock change skips may resolve to another of the start times.
	slices.SortFunc(instants, time.Time.Compare)
	return slices.CompactFunc(instants, time.Time.Equal), nil
}

func parseTimesOfDay(startTimes []string) ([]time.Duration, error) {
	timesOfDay := make([]time.Duration, len(startTimes))
	for index, startTime := range startTimes {
		parsed, err := time.Parse(startTimeLayout, startTime)
		if err != nil {
			return nil, fmt.Errorf("parse startTimes[%d]: %w", index, err)
		}
		timesOfDay[index] = time.Duration(parsed.Hour())*time.Hour + time.Duration(parsed.Minute())*time.Minute
	}
	return lo.Uniq(timesOfDay), nil
}

// listDates stops at the first date beyond maxDateCount, so the length of the range does not affect its cost.
func listDates(input openapi.ScheduleInput, maxDateCount int) ([]time.Time, error) {
	if err := validateDates(input); err != nil {
		return nil, err
	}
	if input.EndDate == nil {
		return []time.Time{input.StartDate.Time}, nil
	}
	// The API's Sunday is 7; time.Sunday is 0.
	weekdays := lo.Map(*input.Weekdays, func(weekday, _ int) time.Weekday { return time.Weekday(weekday % 7) })
	var dates []time.Time
	for date := input.StartDate.Time; !date.After(input.EndDate.Time); date = date.AddDate(0, 0, 1) {
		if !slices.Contains(weekdays, date.Weekday()) {
			continue
		}
		if len(dates) == maxDateCount {
			return nil, newSessionLimitError("endDate")
		}
		if date.Year() > maxYear {
			return nil, newFieldError("endDate", openapi.FieldErrorCodeTooLarge, "endDate %s is after the year %d", input.EndDate, maxYear)
		}
		dates = append(dates, date)
	}
	return dates, nil
}

func validateDates(input openapi.ScheduleInput) error {
	hasWeekdays := len(lo.FromPtr(input.Weekdays)) > 0
	switch {
	case input.StartDate.Year() > maxYear:
		return newFieldError("startDate", openapi.FieldErrorCodeTooLarge, "startDate %s is after the year %d", input.StartDate, maxYear)
	case input.EndDate == nil && hasWeekdays:
		return newFieldError("endDate", openapi.FieldErrorCodeRequired, "weekdays requires endDate")
	case input.EndDate != nil && !hasWeekdays:
		return newFieldError("weekdays", openapi.FieldErrorCodeRequired, "endDate requires weekdays")
	case input.EndDate != nil && input.EndDate.Before(input.StartDate.Time):
		return newFieldError("endDate", openapi.FieldErrorCodeBeforeStart, "endDate %s is before startDate %s", input.EndDate, input.StartDate)
	default:
		return nil
	}
}
