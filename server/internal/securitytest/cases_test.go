package securitytest_test

import (
	"net/url"
	"slices"

	"github.com/samber/lo"

	"capnora.app/server/internal/servertest/apiclient"
)

// audience says who may make a request about the fixture's records.
type audience int

const (
	// anyone needs no session.
	anyone audience = iota
	// linkHolder needs no session, but the clinician's consent.
	linkHolder
	// anyUser names no record, and acts on the caller's own account.
	anyUser
	// owner is the clinician, with or without a membership.
	owner
	// member is the clinician while the membership is active.
	member
	admin
	// consentedAdmin is an admin while the clinician's consent is on.
	consentedAdmin
	memberOrAdmin
	// ownerOrAdmin is for the records that both sides keep after a removal.
	ownerOrAdmin
	// ownerOrConsentedAdmin is for a packet that the organization made from the clinician's records.
	ownerOrConsentedAdmin
)

// requestCase is one row of the matrix. body is JSON text, an upload, a form or nil.
type requestCase struct {
	audience    audience
	requestLine string
	body        any
}

type collection struct{ name, path, body string }

var ownCollections = []collection{
	{"credential", "/credentials", `{"category": "certification", "title": "ACLS", "issuer": "Zebrafish", "number": "$number", "expiresOn": "2027-02-01", "fileIds": ["$file"], "updatedAt": "$now"}`},
	{"packet", "/packets", `{"name": "Zebrafish", "credentialIds": ["$credential"], "updatedAt": "$now"}`},
	{"resume", "/resumes", `{"headline": "Zebrafish", "updatedAt": "$now"}`},
	{"job", "/work-history", `{"employer": "Zebrafish", "title": "CRNA", "start": "2021-01-04", "updatedAt": "$now"}`},
	{"degree", "/education", `{"institution": "Zebrafish", "degree": "DNP", "start": "2015-08-01", "updatedAt": "$now"}`},
	{"case", "/case-logs", `{"date": "2027-01-08", "procedureType": "Zebrafish", "anesthesiaType": "general", "asaClass": 2, "ageBand": "years_18_to_64", "role": "Primary", "hours": 2, "updatedAt": "$now"}`},
	{"expense", "/expenses", `{"date": "2027-01-08", "kind": "expense", "amountCents": 100, "taxCategory": "Zebrafish", "receiptFileId": "$file", "updatedAt": "$now"}`},
	{"milestone", "/milestones", `{"title": "Zebrafish", "updatedAt": "$now"}`},
	{"targetSet", "/target-sets", `{"standard": "coa", "minimums": [], "updatedAt": "$now"}`},
}

var credentialsUpload = apiclient.Upload{FileName: "credentials.csv", Content: []byte("Credential,Number,Expires\nPALS," + credentialNumber + ",2028-03-04\n")}

const answersBody = `{"answers": [{"value": "$number"}, {"value": "Yes"}, {"value": "No"}, {"value": "Locum"}]}`

// listCases returns the rows in an order in which they all succeed on one fixture.
func listCases() []requestCase {
	return slices.Concat(listWalletCases(), listOrganizationCases(), listAccountCases(), listDeletionCases())
}

func buildReads(audience audience, targets ...string) []requestCase {
	return lo.Map(targets, func(target string, _ int) requestCase { return requestCase{audience, "GET " + target, nil} })
}

func buildReadsUnder(audience audience, prefix string, suffixes ...string) []requestCase {
	return buildReads(audience, lo.Map(suffixes, func(suffix string, _ int) string { return prefix + suffix })...)
}

func listWalletCases() []requestCase {
	return slices.Concat(
		lo.FlatMap(ownCollections, func(c collection, _ int) []requestCase {
			return []requestCase{{anyUser, "GET " + c.path, nil}, {owner, "GET " + c.path + "/$" + c.name, nil}, {owner, "PUT " + c.path + "/$" + c.name, c.body}}
		}),
		buildReads(anyone, "/healthz", "/readyz", "/open?path=/inbox", "/fonts/Inter-Regular.ttf", "/share/$passcodeToken", "/calendar/$feedToken/shifts.ics"),
		buildReads(anyUser, "/catalog", "/files", "/applications", "/career", "/case-totals", "/reminders", "/credential-offers"),
		buildReads(owner, "/credentials/$credential/versions", "/reminders?credentialId=$credential", "/share-links/$link/events"),
		buildReadsUnder(owner, "/files/$file", "", "/references", "/thumbnail", "/pages/1", "/suggestion", "/application"),
		buildReadsUnder(owner, "/packets/$packet", "/contents", "/pages/1", "/pdf", "/share-links"),
		buildReadsUnder(owner, "/imports/$import", "", "/entries?outcome=new"),
		[]requestCase{
			{anyUser, "POST /files", buildUpload()},
			{owner, "PATCH /files/$file", `{"tags": ["License"]}`},
			{owner, "POST /files/$file/unlock", `{"password": "$password"}`},
			{owner, "PUT /files/$file/application", answersBody},
			{owner, "POST /files/$file/application", answersBody},
			{owner, "PUT /credentials/$new", `{"category": "other", "title": "Badge", "fileIds": ["$file"], "updatedAt": "$now"}`},
			{owner, "PUT /expenses/$new", `{"date": "2027-01-08", "kind": "expense", "amountCents": 1, "taxCategory": "Dues", "receiptFileId": "$file", "updatedAt": "$now"}`},
			{owner, "PUT /packets/$new", `{"name": "Packet", "credentialIds": ["$credential"], "updatedAt": "$now"}`},
			{owner, "PUT /packets/$new", `{"name": "Packet", "documentIds": ["$file"], "updatedAt": "$now"}`},
			{owner, "POST /packets/$packet/share-links", `{"expiresInDays": 7, "passcode": "$passcode"}`},
			{anyone, "POST /share/$passcodeToken", url.Values{"passcode": {passcode}}},
			{anyUser, "POST /imports?kind=credentials", credentialsUpload},
			{owner, "PUT /imports/$import/settings", `{}`},
			{owner, "POST /imports/$import/commit", nil},
		},
	)
}

func listAccountCases() []requestCase {
	return slices.Concat(
		buildReadsUnder(anyUser, "/me", "", "/export", "/export/summary", "/sessions", "/two-step", "/notification-settings", "/reminder-settings", "/push-device"),
		buildReads(anyUser, "/notifications", "/notifications/unread-count", "/calendar-feed"),
		buildReads(admin, "/notifications?organizationId=$org", "/notifications/unread-count?organizationId=$org"),
		[]requestCase{
			{anyUser, "HEAD /events", nil},
			{anyUser, "PATCH /me", `{"leadTimeDays": 30}`},
			{anyUser, "POST /me/graduation", nil},
			{anyUser, "PUT /me/notification-settings", `{"emailEnabled": true, "pushEnabled": true}`},
			{anyUser, "PUT /me/reminder-settings", `{"extraDaysBefore": [7]}`},
			{anyUser, "PUT /me/push-device", `{"platform": "ios"}`},
			{anyUser, "DELETE /me/push-device", nil},
			{anyUser, "POST /calendar-feed", nil},
			{anyUser, "DELETE /calendar-feed", nil},
			{owner, "POST /notifications/$notification/read", nil},
			{anyUser, "POST /notifications/read", nil},
			{admin, "POST /notifications/read?organizationId=$org", nil},
			{owner, "DELETE /me/sessions/$session", nil},
			{anyone, "POST /auth/signup", `{"email": "new@example.com", "password": "$password", "accountType": "provider"}`},
			{anyone, "POST /auth/code/verify", `{"challengeId": "$challengeId", "code": "$emailedCode"}`},
			{anyone, "POST /auth/code/request", `{"email": "new@example.com"}`},
			{anyone, "POST /auth/refresh", `{"refreshToken": "$refreshToken"}`},
			{anyUser, "POST /me/two-step/setup", `{"password": "$password"}`},
			{anyUser, "POST /me/two-step/enable", `{"code": "$authenticatorCode"}`},
			{anyone, "POST /auth/login", `{"email": "clinician@example.com", "password": "$password"}`},
			{anyone, "POST /auth/two-step/verify", `{"twoStepToken": "$twoStepToken", "code": "$authenticatorCode"}`},
			{anyUser, "POST /me/two-step/recovery-codes", `{"code": "$authenticatorCode"}`},
			{anyUser, "POST /me/two-step/disable", `{"code": "$authenticatorCode"}`},
			{anyUser, "POST /me/identity-code", nil},
			{anyUser, "POST /me/email/request", `{"newEmail": "changed@example.com", "proof": {"challengeId": "$challengeId", "code": "$emailedCode"}}`},
			{anyUser, "POST /me/email/verify", `{"challengeId": "$challengeId", "code": "$emailedCode"}`},
			{anyUser, "PUT /me/password", `{"currentPassword": "$password", "newPassword": "$password"}`},
		},
	)
}

func listDeletionCases() []requestCase {
	buildDeletions := func(audience audience, prefix string, suffixes ...string) []requestCase {
		return lo.Map(suffixes, func(suffix string, _ int) requestCase { return requestCase{audience, "DELETE " + prefix + suffix, nil} })
	}
	return slices.Concat(
		buildDeletions(ownerOrConsentedAdmin, "", "/share-links/$orgLink"),
		buildDeletions(admin, "", "/onboardings/$onboarding", "/imports/$rosterImport"),
		buildDeletions(admin, "/organizations/$org", "/packets/$orgPacket", "/files/$orgFile", "/shifts/$futureShift", "/assignments/$assignment",
			"/onboarding-plans/$plan", "/form-templates/$unusedTemplate", "/members/$member/waivers/$item", "/checklists/$checklist",
			"/requirement-sets/$unusedSet", "/facilities/$unusedFacility", "/members/$invitee"),
		buildDeletions(owner, "", "/memberships/$invitation", "/share-links/$link", "/imports/$import", "/files/$file/application", "/files/$file"),
		lo.Map(ownCollections, func(c collection, _ int) requestCase {
			return requestCase{owner, "DELETE " + c.path + "/$" + c.name, nil}
		}),
		[]requestCase{
			ownershipTransfer,
			{admin, "DELETE /organizations/$org?discardsUnapprovedHours=true", nil},
			{anyUser, "POST /auth/logout", nil},
			{anyUser, "DELETE /me", `{"password": "$password"}`},
		},
	)
}
