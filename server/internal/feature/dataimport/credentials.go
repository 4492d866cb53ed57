package dataimport

import (
	"cmp"
	"context"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/catalog"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/text"
)

const (
	maxNumberLength = 100
	maxCreditHours  = 1000
	// maxDaysUntilIssue admits a renewal that is not in effect yet.
	maxDaysUntilIssue = 366
)

var (
	titleField = field{key: "title", label: "Credential", headers: "credential|credential name|credential title|title|course|course title|activity|" +
		"credential type|license type|license certification|certification|license|document|item|requirement|name|type"}
	credentialDetailFields = []field{
		{key: "expiresOn", label: "Expiry date", headers: "expires|expires on|expiry|expiry date|expiration|expiration date|date of expiration|exp|exp date|" +
			"expire date|valid through|valid thru|valid until|good through|renew by|renewal date|due date"},
		{key: "issuedOn", label: "Issue date", headers: "issued|issued on|issue date|date issued|date of issue|effective|effective date|" +
			"completed|date completed|completion date|date earned|date attended|activity date|course date|date given"},
		{key: "number", label: "Number", headers: "license number|credential number|certificate number|number|credential id"},
		{key: "state", label: "State", headers: "license state|issuing state|state|st|jurisdiction"},
		{key: "issuer", label: "Issuer", headers: "issuer|issued by|issuing body|issuing authority|issuing organization|board|sponsor|ce provider"},
		{key: "category", label: "Category", headers: "category|credential type|type|kind"},
		{key: "ceuHours", label: "CE hours", headers: "ce hours|ceu hours|cme hours|credit hours|hours|credits|ceus|ceu"},
		{key: "creditType", label: "Credit type", headers: "credit type|credit class"},
	}
	categories = newVocabulary(map[apitypes.CredentialCategory]string{
		"license": "license|licenses|licence|licensure|state license", "dea": "dea|controlled substance|controlled substances",
		"certification": "certification|certifications|certificate|cert|life support", "ceu": "ceu|ce|cme|ce credit|continuing education",
		"immunization": "immunization|immunizations|vaccine|vaccination|health", "transcript": "transcript|transcripts",
		"evaluation": "evaluation|evaluations", "other": "other|insurance",
	})
	creditTypes = newVocabulary(map[credential.CreditType]string{
		"class_a": "class a|a", "class_b": "class b|b", "category_1": "category 1|cat 1|ama pra category 1",
		"category_1_anesthesia": "category 1 anesthesia", "other": "other|other credit",
	})
	// For datedCategories, an empty expiry date is more likely an oversight than a fact.
	datedCategories   = []apitypes.CredentialCategory{"license", "dea", "certification"}
	noExpiryPattern   = regexp.MustCompile(`(?i)^(never( expires)?|lifetime|permanent|does not expire|no expir(y|ation))$`)
	scientificPattern = regexp.MustCompile(`(?i)^\d(\.\d+)?e\+\d+$`)
)

var credentialImporter = importer{
	fields:       append([]field{titleField}, credentialDetailFields...),
	newRowParser: func() func(dataRow) []entry { return parseCredentials },
	loadMatcher: func(ctx context.Context, queries *db.Queries, source db.Import) (matcher, error) {
		wallet, err := loadWallet(ctx, queries, source.OwnerID)
		return func(candidate entry) bool { return !wallet.addIfMissing("", *candidate.Credential) }, err
	},
	insertEntries: func(ctx context.Context, tx *db.Tx, source db.Import, entries []entry) error {
		inputs := lo.Map(entries, func(added entry, _ int) credential.CredentialInput { return *added.Credential })
		return credential.InsertCredentials(ctx, tx, source.OwnerID, inputs)
	},
}

func isCredentialDetail(key string) bool {
	return slices.ContainsFunc(credentialDetailFields, func(detail field) bool { return detail.key == key })
}

// parseCredentials returns the row's own credential and those that have their own columns, where any cell is filled.
func parseCredentials(row dataRow) (entries []entry) {
	for _, title := range append([]string{""}, row.credentialTitles...) {
		reader := &cellReader{dataRow: row, credentialTitle: title}
		hasValue := func(candidate field) bool { return reader.getCell(candidate.key).Text != "" }
		if hasValue(titleField) || slices.ContainsFunc(credentialDetailFields, hasValue) {
			input := readCredential(reader)
			entries = append(entries, reader.buildEntry(entry{Credential: &input}, credential.FormatTitle(cmp.Or(input.Title, "Untitled"), input.State), describeCredential(input)))
		}
	}
	return entries
}

func readCredential(reader *cellReader) credential.CredentialInput {
	title := cmp.Or(text.CleanLine(reader.credentialTitle), reader.readText("title", maxNameLength))
	if title == "" {
		reader.requireFields("title")
	}
	known, titleState, _ := catalog.RecognizeTitle(title)
	if reader.credentialTitle == "" && known.Title == "" && len(reader.columns) > 1 && len(lo.Compact(reader.Cells)) == 1 {
		reader.rejectField("title", "looks like a note. To import it, add a date or a number.")
	}
	input := credential.CredentialInput{
		Title: cmp.Or(known.Title, title), Category: known.Category, State: readState(reader, titleState),
		Number: lo.EmptyableToPtr(reader.readText("number", maxNumberLength)), Issuer: lo.EmptyableToPtr(reader.readText("issuer", maxNameLength)),
		IssuedOn: reader.readDate("issuedOn"), ExpiresOn: readExpiry(reader, known),
	}
	hours := reader.readQuantity("ceuHours", maxCreditHours, "h", "hr", "hrs", "hour", "hours", "credit", "credits")
	// The catalog's category is the one that requirements match, but a course can have a catalog title.
	if statedCategory := categories.findValue(reader.getCell("category").Text); input.Category == "" || statedCategory == apitypes.CredentialCategoryCeu {
		hasCredit := lo.FromPtr(hours) > 0 || reader.getCell("creditType").Text != ""
		input.Category = cmp.Or(categories.readValue(reader, "category", "a category, such as License or Certification"), inferCategory(title, hasCredit))
	}
	if input.Category == apitypes.CredentialCategoryCeu {
		reader.requireFields("ceuHours")
		input.CeuHours, input.CreditType = hours, lo.EmptyableToPtr(creditTypes.readValue(reader, "creditType", "Class A, Class B, Category 1 or Other"))
	}
	if scientificPattern.MatchString(lo.FromPtr(input.Number)) {
		reader.rejectField("number", "was rounded by the spreadsheet. Format the column as text and enter it again.")
	}
	if slices.Contains(datedCategories, input.Category) && reader.getCell("expiresOn").Text == "" {
		reader.rejectField("expiresOn", "is missing. Enter the date, or write “Never”.")
	}
	// A year of two digits up to 68 is read as 20xx, which is wrong for a vaccine of the 1960s.
	if input.IssuedOn != nil && input.IssuedOn.DaysSince(reader.today) > maxDaysUntilIssue {
		reader.rejectField("issuedOn", "reads as "+input.IssuedOn.FormatForDisplay()+", over a year from now. Check it, and write all four digits of the year.")
	}
	if input.IssuedOn != nil && input.ExpiresOn != nil && input.ExpiresOn.Before(*input.IssuedOn) {
		reader.rejectField("expiresOn", "is before the issue date.")
	}
	return input
}

func readState(reader *cellReader, titleState apitypes.StateCode) *apitypes.StateCode {
	spelling := cmp.Or(reader.getCell("state").Text, titleState)
	state, isKnown := apitypes.ParseState(spelling)
	if !isKnown && spelling != "" {
		reader.rejectField("state", "isn’t a US state.")
	}
	if titleState != "" && state != titleState {
		reader.rejectField("state", "isn’t the state in the credential’s name.")
	}
	return lo.EmptyableToPtr(state)
}

// readExpiry accepts a month alone only for a card that is valid through the end of its month.
func readExpiry(reader *cellReader, known catalog.CatalogEntry) *calendar.Date {
	spelling := reader.getCell("expiresOn").Text
	if noExpiryPattern.MatchString(spelling) {
		return nil
	}
	if known.ExpiresAtMonthEnd {
		if monthEnd, isMonth := calendar.ParseMonthEnd(spelling); isMonth {
			return &monthEnd
		}
	}
	return reader.readDate("expiresOn")
}

func inferCategory(title string, hasCredit bool) apitypes.CredentialCategory {
	switch words := text.FoldWords(title); {
	case hasCredit:
		return apitypes.CredentialCategoryCeu
	case strings.Contains(words, "license") && !strings.Contains(words, "driver"):
		return apitypes.CredentialCategoryLicense
	case strings.Contains(words, "certification"):
		return apitypes.CredentialCategoryCertification
	default:
		return apitypes.CredentialCategoryOther
	}
}

func describeCredential(input credential.CredentialInput) string {
	var details []string
	if input.ExpiresOn != nil {
		details = append(details, "Expires "+input.ExpiresOn.FormatForDisplay())
	}
	if input.IssuedOn != nil {
		details = append(details, "Issued "+input.IssuedOn.FormatForDisplay())
	}
	if input.CeuHours != nil {
		details = append(details, formatHours(*input.CeuHours))
	}
	return cmp.Or(joinDetails(append(details, lo.FromPtr(input.Number))...), "Does not expire")
}
