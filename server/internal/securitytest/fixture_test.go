package securitytest_test

import (
	"encoding/json"
	"fmt"
	"net/url"
	"os"
	"path"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/feature/memberrequest"
	"capnora.app/server/internal/feature/onboarding"
	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/feature/timeclock"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

const (
	// walletMarker is in the clinician's own records, and staffingMarker in the organization's records about the clinician.
	walletMarker   = "Zebrafish"
	staffingMarker = "Quokka"

	password         = "correct horse battery"
	passcode         = "open-sesame"
	credentialNumber = "RN-48151623"
)

type object = servertest.Object

// fixture is an organization and a clinician who shares everything with it, with one record of every kind.
type fixture struct {
	servertest.Scheduler
	secondAdmin servertest.Member
	// recordIDs and values replace the $names in a case.
	recordIDs map[string]uuid.UUID
	values    map[string]string
	// durations holds the time of each case that runAsAuthorizedCallers has sent.
	durations []time.Duration
}

func createFixture(server *servertest.Server) *fixture {
	clinician := server.CreateUserWith(servertest.Profile{Email: "clinician@example.com", Password: password, AccountType: "trainee"})
	f := &fixture{Scheduler: server.CreateScheduler(clinician, nil), values: map[string]string{
		"password": password, "passcode": passcode, "number": credentialNumber,
		// Well-formed stand-ins, which runAsAuthorizedCallers replaces with the values in the server's replies.
		"challengeId": uuid.NewString(), "emailedCode": "000000", "authenticatorCode": "000000", "twoStepToken": "unissued", "refreshToken": "unissued",
	}}
	f.secondAdmin = f.AddAdmin()
	f.recordIDs = map[string]uuid.UUID{"org": f.ID, "member": f.Member.ID, "facility": f.FacilityID, "secondAdmin": f.secondAdmin.ID}
	f.addSchedule()
	f.addWallet()
	f.addRequirements()
	f.addRequests()
	f.addImports()
	f.recordIDs["session"] = getFirstID(f.Member.Get("/me/sessions"))
	return f
}

// addSchedule leaves the clock at the start of currentShift.
func (f *fixture) addSchedule() {
	shifts := lo.Times(4, func(index int) schedule.Shift { return f.CreateShift(object{"date": fmt.Sprint("2027-01-", 11+index)}) })
	for index, name := range []string{"workedShift", "missedShift", "currentShift", "futureShift"} {
		f.recordIDs[name] = shifts[index].ID
	}
	f.ClockIn(shifts[0], 0).RequireSuccess()
	f.Clock.Advance(8 * time.Hour)
	f.recordIDs["punch"] = getID(f.Member.Post("/timeclock/clock-out", nil))
	f.Clock.Set(shifts[2].StartsAt)
	f.sendRequest(f.Member.Client, "POST /shifts/$missedShift/correction-requests", buildCorrection("2027-01-12")).RequireSuccess()
	f.recordIDs["correction"] = servertest.Decode[timeclock.Timecard](f.Member.Get(f.expand("/shifts/$missedShift/timecard"))).Requests[0].ID
	f.putRecord(f.Admin, "assignment", "/organizations/$org/assignments", assignmentBody)
	f.values["feedToken"] = path.Base(path.Dir(servertest.Decode[schedule.CreatedCalendarFeed](f.Member.Post("/calendar-feed", nil)).URL))
}

func (f *fixture) addWallet() {
	clinician := f.Member.Client
	content := samplefile.BuildApplication(walletMarker, samplefile.ApplicationField{Name: "License number"})
	f.recordIDs["file"] = clinician.UploadDocument(walletMarker+".pdf", content).ID
	for _, collection := range ownCollections {
		f.putRecord(clinician, collection.name, collection.path, collection.body)
	}
	f.Member.UpdateSharing(object{
		"grantCredentialIds": []uuid.UUID{f.recordIDs["credential"]},
		"sharesResume":       true, "sharesCaseTotals": true, "sharesMilestones": true, "allowsPackets": true,
	})
	linkID, pagePath := clinician.CreateShareLink(f.recordIDs["packet"], object{"passcode": passcode})
	f.recordIDs["link"], f.values["passcodeToken"] = linkID, path.Base(pagePath)
	f.recordIDs["invitation"] = f.CreateOrganization(nil).InviteUser(clinician, "member").ID
}

func (f *fixture) addRequirements() {
	set := f.CreateRequirementSet(nil)
	f.AssignChecklist(f.Member, set.ID)
	f.recordIDs["set"], f.recordIDs["item"] = set.ID, set.Items[0].ID
	f.recordIDs["unusedSet"], f.recordIDs["unusedFacility"] = f.CreateRequirementSet(nil).ID, f.CreateFacility(object{"name": "St. Anne"}).ID
	compliance := f.GetCompliance(f.Member)
	f.recordIDs["checklist"], f.values["reviewToken"] = compliance.Checklists[0].ID, compliance.Credentials[0].ReviewToken
	f.recordIDs["orgPacket"] = getID(f.Admin.Post(f.Member.Path+"/packets", object{"requirementSetId": set.ID}))
	linkID, pagePath := f.Admin.CreateShareLink(f.recordIDs["orgPacket"], nil)
	f.recordIDs["orgLink"], f.values["orgToken"] = linkID, path.Base(pagePath)
	f.recordIDs["orgFile"] = getID(f.Admin.Post(f.Member.Path+"/files", buildUpload()))
	f.recordIDs["invitee"] = f.InviteUser(f.CreateUser(), "member").ID
}

func (f *fixture) addRequests() {
	f.recordIDs["template"], f.recordIDs["unusedTemplate"] = f.CreateFormTemplate(nil).ID, f.CreateFormTemplate(nil).ID
	for name, input := range map[string]object{
		"signedRequest": {"templateId": f.CreateFormTemplate(nil).ID},
		"formRequest":   {"templateId": f.CreateFormTemplate(nil).ID},
		"openRequest":   {"templateId": f.CreateFormTemplate(nil).ID},
		"uploadRequest": {"upload": object{"title": "ACLS", "category": "certification"}},
	} {
		input["note"] = staffingMarker
		f.recordIDs[name] = uuid.MustParse(path.Base(f.SendRequest(f.Member, input)))
	}
	signedPath := f.expand("/requests/$signedRequest")
	f.Member.SubmitForm(signedPath, nil).RequireSuccess()
	f.recordIDs["signedFile"] = servertest.Decode[memberrequest.MemberRequestDetail](f.Member.Get(signedPath)).Submission.Document.ID
	f.putRecord(f.Admin, "plan", "/organizations/$org/onboarding-plans", `{"name": "New hire", "templateIds": ["$template", "$unusedTemplate"]}`)
	started := f.sendRequest(f.Admin, "POST /organizations/$org/onboardings", onboardingBody)
	f.recordIDs["onboarding"] = servertest.Decode[onboarding.StartedOnboardings](started).OnboardingIds[0]
	f.recordIDs["blockedStep"] = servertest.Decode[onboarding.OnboardingDetail](f.Admin.Get(f.expand("/onboardings/$onboarding"))).Requests[1].ID
	f.sendRequest(f.Admin, "POST /requests/$blockedStep/cancel", nil).RequireSuccess()
	f.recordIDs["message"], f.recordIDs["attachment"] = uuid.New(), getID(f.Member.Post("/files", buildUpload()))
	f.sendRequest(f.Member.Client, "POST /conversations/$member/messages", `{"id": "$message", "body": "Quokka", "documentId": "$attachment"}`).RequireSuccess()
	f.recordIDs["notification"] = getFirstID(f.Member.Get("/notifications"))
}

// addImports also runs the jobs that convert every file of the fixture.
func (f *fixture) addImports() {
	f.recordIDs["import"] = getID(f.Member.Post("/imports?kind=credentials", credentialsUpload))
	f.recordIDs["rosterImport"] = getID(f.Admin.Post(f.expand("/imports?kind=roster&organizationId=$org"), rosterUpload))
	// Only a roster that lists the clinician before they join leads to an offer.
	newEmployer := f.CreateOrganization(nil)
	importID := getID(newEmployer.Admin.Post("/imports?kind=roster&organizationId="+newEmployer.ID.String(), rosterUpload))
	f.RunJobs()
	newEmployer.Admin.Post("/imports/"+importID.String()+"/commit", nil).RequireSuccess()
	f.RunJobs()
	newEmployer.InviteUser(f.Member.Client, "member").AcceptInvitation()
	f.recordIDs["offer"] = getFirstID(f.Member.Get("/credential-offers"))
}

func (f *fixture) putRecord(client *servertest.Client, name, collectionPath, body string) {
	f.recordIDs[name] = uuid.New()
	f.sendRequest(client, "PUT "+collectionPath+"/$"+name, body).RequireSuccess()
}

// sendRequest expands the $names in requestLine, and in a body of JSON text.
func (f *fixture) sendRequest(client *servertest.Client, requestLine string, body any) servertest.Response {
	if text, isJSON := body.(string); isJSON {
		body = json.RawMessage(f.expand(text))
	}
	method, target := f.parseRequestLine(requestLine)
	return client.Send(method, target.String(), body)
}

func (f *fixture) parseRequestLine(requestLine string) (method string, target *url.URL) {
	method, rawTarget, _ := strings.Cut(f.expand(requestLine), " ")
	return method, lo.Must(url.Parse(rawTarget))
}

func (f *fixture) expand(template string) string {
	return os.Expand(template, func(name string) string {
		if id, isRecord := f.recordIDs[name]; isRecord {
			return id.String()
		}
		value, isDefined := lo.Assign(f.values, map[string]string{"new": uuid.NewString(), "now": f.Clock.Now().Format(time.RFC3339)})[name]
		return lo.Must(value, isDefined, "the fixture has no value named %s", name)
	})
}

func getID(response servertest.Response) uuid.UUID {
	return servertest.Decode[struct{ ID uuid.UUID }](response).ID
}

func getFirstID(response servertest.Response) uuid.UUID {
	return servertest.DecodeItems[struct{ ID uuid.UUID }](response)[0].ID
}
