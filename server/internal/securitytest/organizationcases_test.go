package securitytest_test

import (
	"fmt"
	"slices"

	"capnora.app/server/internal/servertest/apiclient"
)

const (
	period         = "?from=2027-01-11&to=2027-01-17"
	assignmentBody = `{"memberId": "$member", "facilityId": "$facility", "startsOn": "2027-03-01", "endsOn": "2027-03-05", "label": "Quokka"}`
	planBody       = `{"name": "New hire", "templateIds": ["$template"]}`
	onboardingBody = `{"planId": "$plan", "memberIds": ["$member"]}`
	templateBody   = `{"title": "Consent", "fields": [{"key": "signature", "label": "Signature", "type": "signature", "required": true}]}`
	setBody        = `{"name": "Set", "items": [{"id": "$new", "category": "certification", "titleMatch": "BLS", "mustBeUnexpiredOnDays": 0}]}`
)

var ownershipTransfer = requestCase{admin, "PUT /organizations/$org/owner", `{"memberId": "$secondAdmin"}`}

var rosterUpload = apiclient.Upload{
	FileName: "roster.csv", Content: []byte("Name,Email,Credential,Number,State,Expires\nDana Whitfield,clinician@example.com,RN license,007741,TX,2028-03-04\n"),
}

func buildCorrection(date string) string {
	return fmt.Sprintf(`{"inDate": %[1]q, "inTime": "07:00", "outDate": %[1]q, "outTime": "15:00", "reason": "Quokka"}`, date)
}

func buildShift(date string) string {
	return fmt.Sprintf(`{"memberId": "$member", "facilityId": "$facility", "date": %q, "hours": {"kind": "regular", "startTime": "08:00", "endTime": "15:00"}}`, date)
}

func listOrganizationCases() []requestCase {
	return slices.Concat(listComplianceCases(), listRequestCases(), listScheduleCases(), listAdministrationCases())
}

func listComplianceCases() []requestCase {
	return slices.Concat(
		buildReads(anyUser, "/memberships", "/requirements"),
		buildReads(member, "/memberships/$member/activity"),
		buildReads(admin, "/imports/$rosterImport", "/imports/$rosterImport/entries?outcome=new"),
		buildReadsUnder(admin, "/organizations/$org", "/dashboard", "/roster", "/reviews", "/packets", "/expirations", "/activity", "/files",
			"/eligibility-counts", "/members/$member/compliance", "/reports/compliance.csv", "/reports/expirations.csv", "/reports/activity.csv"),
		buildReadsUnder(admin, "/organizations/$org/files/$orgFile", "", "/download", "/thumbnail", "/pages/1"),
		buildReadsUnder(consentedAdmin, "/organizations/$org/files/$file", "", "/download", "/thumbnail", "/pages/1"),
		buildReadsUnder(consentedAdmin, "/organizations/$org/members/$member", "/career", "/case-totals", "/milestones"),
		buildReadsUnder(ownerOrConsentedAdmin, "/packets/$orgPacket", "", "/contents", "/pages/1", "/pdf", "/share-links", "/requirements"),
		buildReads(ownerOrConsentedAdmin, "/share-links/$orgLink/events"),
		buildReadsUnder(linkHolder, "/share/$orgToken", "", "/packet.pdf", "/packet.zip", "/items/$credential"),
		[]requestCase{
			{consentedAdmin, "PUT /organizations/$org/members/$member/reviews/$credential", `{"decision": "approved", "reviewToken": "$reviewToken"}`},
			{consentedAdmin, "POST /organizations/$org/members/$member/packets", `{"requirementSetId": "$set"}`},
			{ownerOrConsentedAdmin, "POST /packets/$orgPacket/fill", nil},
			{ownerOrConsentedAdmin, "POST /packets/$orgPacket/share-links", `{"expiresInDays": 7}`},
			{admin, "POST /organizations/$org/members/$member/files", buildUpload()},
			{admin, "POST /organizations/$org/checklists", `{"memberIds": ["$member"], "requirementSetId": "$set"}`},
			{admin, "PUT /organizations/$org/members/$member/waivers/$item", `{"reason": "Not needed"}`},
			{member, "PATCH /memberships/$member", `{"grantCredentialIds": ["$credential"]}`},
			{member, "PUT /memberships/$member/selections/$item", `{"credentialId": "$credential"}`},
			{member, "POST /memberships/$member/packets", `{"requirementSetId": "$set"}`},
			{owner, "POST /credential-offers", `{"acceptedIds": ["$offer"], "declinedIds": []}`},
			{owner, "POST /memberships/$invitation/accept", nil},
		},
	)
}

func listRequestCases() []requestCase {
	return slices.Concat(
		buildReads(anyUser, "/requests", "/onboardings", "/conversations", "/unread-message-count"),
		buildReads(admin, "/conversations?organizationId=$org", "/unread-message-count?organizationId=$org"),
		buildReadsUnder(admin, "/organizations/$org", "/form-templates", "/requests", "/request-counts", "/onboarding-plans", "/onboardings"),
		buildReads(memberOrAdmin, "/requests/$formRequest", "/onboardings/$onboarding", "/conversations/$member", "/conversations/$member/messages"),
		buildReadsUnder(memberOrAdmin, "/conversations/$member/files/$attachment", "/download", "/thumbnail", "/pages/1"),
		buildReadsUnder(ownerOrAdmin, "/requests/$signedRequest/files/$signedFile", "/download", "/thumbnail", "/pages/1"),
		[]requestCase{
			{admin, "PUT /organizations/$org/form-templates/$template", templateBody},
			{admin, "POST /organizations/$org/requests", `{"memberIds": ["$member"], "templateId": "$template"}`},
			{admin, "POST /requests/$openRequest/cancel", nil},
			{member, "POST /requests/$uploadRequest/answer", `{"credentialId": "$credential"}`},
			{member, "POST /requests/$formRequest/submission", `{"values": {"name": "Dana", "physical": "2026-10-12", "able": true}, "typedSignature": "Dana Whitfield"}`},
			{admin, "PUT /organizations/$org/onboarding-plans/$plan", planBody},
			{admin, "PUT /organizations/$org/onboarding-plans/$new", planBody},
			{admin, "POST /organizations/$org/onboardings", onboardingBody},
			{admin, "DELETE /onboardings/$onboarding/blocked-steps/$blockedStep", nil},
			{memberOrAdmin, "POST /conversations/$member/messages", `{"id": "$new", "body": "Hello"}`},
			{member, "POST /conversations/$member/messages", `{"id": "$new", "body": "", "documentId": "$attachment"}`},
			{memberOrAdmin, "POST /conversations/$member/read", `{"lastMessageId": "$message"}`},
			{admin, "POST /organizations/$org/announcements", `{"memberIds": ["$member"], "message": {"id": "$new", "body": "Hello"}}`},
		},
	)
}

func listScheduleCases() []requestCase {
	const punchCorrection = `{"punchId": "$punch", "inDate": "2027-01-11", "inTime": "07:%s", "outDate": "2027-01-11", "outTime": "15:00", "reason": "Late"}`
	return slices.Concat(
		buildReads(anyUser, "/shifts"+period, "/shift-risks", "/assignments", "/timeclock", "/punches"),
		buildReads(ownerOrAdmin, "/shifts/$workedShift", "/shifts/$workedShift/timecard"),
		buildReads(memberOrAdmin, "/shifts/$futureShift", "/shifts/$futureShift/timecard"),
		buildReadsUnder(admin, "/organizations/$org", "/shifts"+period, "/attendance", "/shift-risks", "/assignments", "/timesheet-backlog",
			"/shift-candidates?through=2027-01-17&facilityId=$facility", "/timesheets"+period, "/timesheets/$member"+period, "/payroll.csv"+period+"&memberId=$member"),
		[]requestCase{
			{admin, "POST /organizations/$org/shifts", `{"shift": ` + buildShift("2027-01-15") + `}`},
			{admin, "PUT /organizations/$org/shifts/$futureShift", buildShift("2027-01-14")},
			{admin, "POST /organizations/$org/week-copies", `{"sourceStart": "2027-01-11", "targetStart": "2027-01-18", "facilityId": "$facility"}`},
			{admin, "PUT /organizations/$org/assignments/$assignment", assignmentBody},
			{member, "POST /shifts/$currentShift/clock-in", nil},
			{anyUser, "POST /timeclock/clock-out", nil},
			{admin, "POST /organizations/$org/shifts/$workedShift/corrections", fmt.Sprintf(punchCorrection, "10")},
			{admin, "POST /organizations/$org/punches/$punch/approval", `{}`},
			{admin, "POST /organizations/$org/correction-requests/$correction/decision", `{"isAccepted": true}`},
			{admin, "POST /organizations/$org/timesheet-approvals", `{"from": "2027-01-11", "to": "2027-01-17", "memberId": "$member"}`},
			{owner, "POST /shifts/$workedShift/correction-requests", fmt.Sprintf(punchCorrection, "20")},
		},
	)
}

func listAdministrationCases() []requestCase {
	return slices.Concat(
		buildReadsUnder(admin, "/organizations/$org", "/members", "/facilities", "/requirement-sets", "/two-step-policy", "/closure-summary"),
		[]requestCase{
			{admin, "PUT /organizations/$org", `{"name": "Lakeside", "type": "program", "timeZone": "America/Chicago"}`},
			{admin, "POST /organizations/$org/milestone-assignments", `{"id": "$new", "title": "Orientation", "memberIds": ["$member"]}`},
			{admin, "PUT /organizations/$org/two-step-policy", `{"isRequired": false}`},
			{admin, "PUT /organizations/$org/facilities/$unusedFacility", `{"name": "St. Anne", "state": "OH"}`},
			{admin, "PUT /organizations/$org/facilities/$new", `{"name": "St. Luke", "state": "OH", "requirementSetId": "$set"}`},
			{admin, "PUT /organizations/$org/requirement-sets/$unusedSet", setBody},
			{admin, "POST /organizations/$org/invitations", `{"emails": ["invited@example.com"]}`},
			{admin, "POST /organizations/$org/members/$invitee/resend", nil},
			{admin, "POST /imports?kind=roster&organizationId=$org", rosterUpload},
			{admin, "PATCH /organizations/$org/members/$member", `{"role": "member"}`},
		},
	)
}
