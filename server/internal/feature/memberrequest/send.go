package memberrequest

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/form"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
)

const maxDaysUntilDue = 730

// Batch describes requests for one thing to invited or active members of one organization.
type Batch struct {
	OrganizationID uuid.UUID
	Members        []db.MemberRecord
	DueOn          *calendar.Date
	Note           string
}

// checkDueDate refuses a date that is past in timeZone, or over two years ahead.
func checkDueDate(dueOn *calendar.Date, timeZone string, now time.Time) error {
	today, err := getDateIn(timeZone, now)
	if err == nil && dueOn != nil && (dueOn.Before(today) || dueOn.DaysSince(today) > maxDaysUntilDue) {
		return problem.NewFieldError("dueOn", "Choose a date from today to two years ahead.")
	}
	return err
}

// AssignForm freezes template and requests it from the members who do not have it open. It notifies nobody,
// runs a constant number of queries, and returns the ids of the new requests. The caller authorizes.
func AssignForm(ctx context.Context, tx *db.Tx, batch Batch, template db.FormTemplate) ([]uuid.UUID, error) {
	definition, err := form.DecodeDefinition(template.Definition)
	if err != nil {
		return nil, err
	}
	version := db.CreateFormVersionParams{ID: uuid.New(), OrganizationID: batch.OrganizationID, TemplateID: &template.ID, Definition: template.Definition}
	if err := tx.CreateFormVersion(ctx, version); err != nil {
		return nil, err
	}
	return createRequests(ctx, tx, batch, db.CreateMemberRequestsParams{
		Kind:  string(lo.Ternary(definition.HasSignatureField(), MemberRequestKindSignForm, MemberRequestKindFillForm)),
		Title: definition.Title, FormVersionID: &version.ID, DeduplicationKey: "form:" + template.ID.String(),
	})
}

func (h *handler) SendMemberRequests(ctx context.Context, request SendMemberRequestsRequestObject) (SendMemberRequestsResponseObject, error) {
	input := *request.Body
	var requestIDs []uuid.UUID
	err := h.Database.Transact(ctx, func(tx *db.Tx) error {
		batch, err := PrepareBatch(ctx, tx, request.ID, input.MemberIds, input.DueOn)
		if err != nil {
			return err
		}
		batch.Note = strings.TrimSpace(input.Note)
		if requestIDs, err = createFromInput(ctx, tx, batch, input); err != nil {
			return err
		}
		return notifyRecipients(ctx, tx, requestIDs)
	})
	return SendMemberRequests200JSONResponse{RequestIds: requestIDs}, err
}

// PrepareBatch checks that the caller is an admin, and checks the members and the due date of a request body.
// It holds the organization's lock, so that the members cannot be removed before the commit.
func PrepareBatch(ctx context.Context, tx *db.Tx, organizationID uuid.UUID, memberIDs []uuid.UUID, dueOn *calendar.Date) (Batch, error) {
	administered, err := authorization.RequireAdmin(ctx, tx.Queries, organizationID)
	if err != nil {
		return Batch{}, err
	}
	if err := checkDueDate(dueOn, administered.TimeZone, tx.Now); err != nil {
		return Batch{}, err
	}
	if err := organization.Lock(ctx, tx, organizationID); err != nil {
		return Batch{}, err
	}
	members, err := authorization.ResolveMembers(ctx, tx.Queries, organizationID, memberIDs)
	return Batch{OrganizationID: organizationID, Members: members, DueOn: dueOn}, err
}

func createFromInput(ctx context.Context, tx *db.Tx, batch Batch, input MemberRequestInput) ([]uuid.UUID, error) {
	if (input.TemplateID == nil) == (input.Upload == nil) {
		return nil, problem.NewFieldError("templateId", "Choose a form or a document to ask for.")
	}
	if input.Upload != nil {
		title := strings.TrimSpace(input.Upload.Title)
		return createRequests(ctx, tx, batch, db.CreateMemberRequestsParams{
			Kind: string(MemberRequestKindUpload), Title: title, Category: new(string(input.Upload.Category)),
			DeduplicationKey: "upload:" + strings.ToLower(title),
		})
	}
	templates, err := form.ResolveTemplates(ctx, tx, batch.OrganizationID, *input.TemplateID)
	if err != nil {
		return nil, err
	}
	return AssignForm(ctx, tx, batch, templates[0])
}

// createRequests completes params, which describes what is asked for, from batch.
func createRequests(ctx context.Context, tx *db.Tx, batch Batch, params db.CreateMemberRequestsParams) ([]uuid.UUID, error) {
	params.OrganizationID, params.DueOn, params.Note, params.Now = batch.OrganizationID, batch.DueOn, batch.Note, tx.Now
	for _, member := range batch.Members {
		location, err := calendar.LoadLocation(member.TimeZone)
		if err != nil {
			return nil, err
		}
		params.MemberIds = append(params.MemberIds, member.ID)
		params.FollowUpTimes = append(params.FollowUpTimes, computeNextFollowUp(batch.DueOn, tx.Now, tx.Now, location))
	}
	created, err := tx.CreateMemberRequests(ctx, params)
	if err != nil {
		return nil, err
	}
	summary := lo.Ternary(params.FormVersionID == nil, "Requested a document", "Assigned a form")
	events := lo.Map(created, func(row db.CreateMemberRequestsRow, _ int) audit.Event {
		return audit.Event{OrganizationID: batch.OrganizationID, MemberID: row.MemberID, TargetID: row.ID, Action: "request.sent", Summary: summary, Detail: params.Title}
	})
	return lo.Map(created, func(row db.CreateMemberRequestsRow, _ int) uuid.UUID { return row.ID }), audit.RecordOrganizationEvents(ctx, tx, events...)
}

func getDateIn(timeZone string, now time.Time) (calendar.Date, error) {
	location, err := calendar.LoadLocation(timeZone)
	if err != nil {
		return calendar.Date{}, err
	}
	return calendar.GetDate(now, location), nil
}
