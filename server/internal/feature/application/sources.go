package application

import (
	"context"
	"errors"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/career"
	"capnora.app/server/internal/feature/catalog"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/calendar"
)

var nameAffixPattern = regexp.MustCompile(`(?i)^dr\.? |( (jr|sr|ii|iii|iv)\.?)?(,.*)?$`)

// sourceSet holds the user's values. A key is "<record>.<attribute>", where the record is "profile" or an id,
// so a remembered mapping follows a renewal.
type sourceSet struct {
	items       []ApplicationSource
	valuesByKey map[string]string
	user        db.User
	// credentials are the unexpired ones, latest expiry first.
	credentials []db.CredentialRecord
	// educationIDs and jobIDs are newest first.
	educationIDs, jobIDs []string
}

func loadSources(ctx context.Context, queries *db.Queries, userID uuid.UUID, today calendar.Date) (sourceSet, error) {
	user, userErr := queries.GetUser(ctx, userID)
	credentials, credentialsErr := queries.ListApplicationCredentials(ctx, userID)
	history, historyErr := career.LoadCareer(ctx, queries, userID)
	if err := errors.Join(userErr, credentialsErr, historyErr); err != nil {
		return sourceSet{}, err
	}
	sources := sourceSet{valuesByKey: map[string]string{}, user: user}
	sources.addProfile(lo.FromPtr(history.Resume), today)
	for _, row := range credentials {
		sources.addCredential(row, today)
	}
	sources.addCareer(history)
	return sources, nil
}

func (s *sourceSet) addValue(key, label, value string) {
	if value != "" {
		s.items = append(s.items, ApplicationSource{Key: key, Label: label, Value: value})
		s.valuesByKey[key] = value
	}
}

func (s *sourceSet) addProfile(resume career.Resume, today calendar.Date) {
	s.addValue("profile.name", "Full name", s.user.Name)
	if words := strings.Fields(nameAffixPattern.ReplaceAllString(s.user.Name, "")); len(words) > 1 {
		lastIndex := len(words) - 1
		s.addValue("profile.firstName", "First name", words[0])
		s.addValue("profile.lastName", "Last name", words[lastIndex])
		s.addValue("profile.invertedName", "Last name, first name", words[lastIndex]+", "+strings.Join(words[:lastIndex], " "))
	}
	s.addValue("profile.email", "Email", s.user.Email)
	s.addValue("profile.phone", "Phone", lo.FromPtr(resume.Phone))
	s.addValue("profile.npi", "NPI", lo.FromPtr(s.user.Npi))
	s.addValue("profile.profession", "Profession", apitypes.ProfessionLabels[apitypes.Profession(lo.FromPtr(s.user.Profession))])
	s.addValue("profile.homeState", "Home state", lo.FromPtr(s.user.HomeState))
	s.addValue("profile.today", "Today’s date", formatDate(&today))
}

func (s *sourceSet) addCredential(row db.CredentialRecord, today calendar.Date) {
	title := credential.FormatTitle(row.Title, row.State)
	s.addValue(formatCredentialKey(row, catalog.AttributeNumber), title+" · Number", lo.FromPtr(row.Number))
	s.addValue(formatCredentialKey(row, catalog.AttributeExpiresOn), title+" · Expiry date", formatDate(row.ExpiresOn))
	s.addValue(formatCredentialKey(row, catalog.AttributeIssuedOn), title+" · Issue date", formatDate(row.IssuedOn))
	s.addValue(formatCredentialKey(row, catalog.AttributeState), title+" · State", lo.FromPtr(row.State))
	s.addValue(formatCredentialKey(row, catalog.AttributeIssuer), title+" · Issuer", lo.FromPtr(row.Issuer))
	if row.ExpiresOn == nil || !row.ExpiresOn.Before(today) {
		s.credentials = append(s.credentials, row)
	}
}

func (s *sourceSet) addCareer(history career.Career) {
	for _, entry := range history.Education {
		id := entry.ID.String()
		s.educationIDs = append(s.educationIDs, id)
		s.addValue(id+".institution", entry.Degree+" · School", entry.Institution)
		s.addValue(id+".degree", entry.Institution+" · Degree", entry.Degree)
		s.addPeriod(id, entry.Institution, entry.Start, entry.End)
	}
	for _, entry := range history.WorkHistory {
		if entry.IsBreak {
			continue
		}
		id, employer := entry.ID.String(), lo.FromPtr(entry.Employer)
		s.jobIDs = append(s.jobIDs, id)
		s.addValue(id+".employer", entry.Title+" · Employer", employer)
		s.addValue(id+".title", employer+" · Job title", entry.Title)
		s.addPeriod(id, employer, entry.Start, entry.End)
	}
}

func (s *sourceSet) addPeriod(recordID, recordName string, start calendar.Date, end *calendar.Date) {
	s.addValue(recordID+".start", recordName+" · Start date", formatDate(&start))
	s.addValue(recordID+".end", recordName+" · End date", lo.Ternary(end == nil, "Present", formatDate(end)))
}

// resolveAnswers gives each mapped answer its source's current value. An answer whose source is gone becomes empty.
func (s *sourceSet) resolveAnswers(answers []ApplicationAnswer) []ApplicationAnswer {
	return lo.Map(answers, func(answer ApplicationAnswer, _ int) ApplicationAnswer {
		if answer.SourceKey != nil {
			answer.Value = s.valuesByKey[*answer.SourceKey]
		}
		if answer.Value == "" {
			return ApplicationAnswer{}
		}
		// Form fonts have accented letters but no combining marks.
		answer.Value = norm.NFC.String(answer.Value)
		return answer
	})
}

func formatCredentialKey(row db.CredentialRecord, attribute catalog.Attribute) string {
	return row.ID.String() + "." + string(attribute)
}

func formatDate(date *calendar.Date) string {
	if date == nil {
		return ""
	}
	return date.Time().Format("01/02/2006")
}
