// Package application owns the filling of a facility's own PDF form, and the answers that are remembered for it.
package application

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/personaldata"
	"capnora.app/server/internal/platform/converter"
	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
)

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	mountRoutes(registry.Router, &handler{dependencies})
	registry.PersonalData.AddTables(personaldata.Table{
		Name: "application_answers", ExportCondition: "owner_id = $1", OmittedColumns: []string{"form_hash", "storage_key"},
		FileQuery: "SELECT storage_key, 'Application answers', 'application/json' FROM application_answers WHERE owner_id = $1",
	})
}

func (h *handler) ListRecentApplications(ctx context.Context, _ ListRecentApplicationsRequestObject) (ListRecentApplicationsResponseObject, error) {
	rows, err := h.Database.ListRecentApplications(ctx, authorization.GetUserID(ctx))
	items := lo.Map(rows, func(row db.ListRecentApplicationsRow, _ int) RecentApplication { return RecentApplication(row) })
	return ListRecentApplications200JSONResponse{Items: items}, err
}

func (h *handler) GetApplication(ctx context.Context, request GetApplicationRequestObject) (GetApplicationResponseObject, error) {
	form, err := h.loadForm(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	remembered, err := h.loadAnswers(ctx, form)
	if err != nil {
		return nil, err
	}
	answers := remembered
	if remembered == nil {
		answers = proposeAnswers(form.fields, form.sources)
	}
	return GetApplication200JSONResponse{
		Name: document.TrimExtension(form.document.Name), IsRemembered: remembered != nil,
		Fields: lo.Map(form.fields, convertField), Answers: form.sources.resolveAnswers(answers), Sources: form.sources.items,
	}, nil
}

func (h *handler) SaveApplicationAnswers(ctx context.Context, request SaveApplicationAnswersRequestObject) (SaveApplicationAnswersResponseObject, error) {
	form, err := h.loadForm(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return SaveApplicationAnswers204Response{}, h.storeAnswers(ctx, form, request.Body.Answers)
}

func (h *handler) DeleteApplicationAnswers(ctx context.Context, request DeleteApplicationAnswersRequestObject) (DeleteApplicationAnswersResponseObject, error) {
	form, err := h.loadForm(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	params := db.DeleteApplicationAnswersParams{OwnerID: authorization.GetUserID(ctx), FormHash: form.computeHash()}
	return DeleteApplicationAnswers204Response{}, h.Database.DeleteApplicationAnswers(ctx, params)
}

func (h *handler) FillApplication(ctx context.Context, request FillApplicationRequestObject) (FillApplicationResponseObject, error) {
	form, err := h.loadForm(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if err := h.storeAnswers(ctx, form, request.Body.Answers); err != nil {
		return nil, err
	}
	values := map[string]string{}
	for index, answer := range form.sources.resolveAnswers(request.Body.Answers) {
		values[form.fields[index].Name] = answer.Value
	}
	filled, err := h.Converter.FillForm(ctx, converter.FillRequest{Content: form.content, Values: values})
	if converter.IsFileError(err) {
		h.Logger.InfoContext(ctx, "form not filled", "document_id", request.ID, "cause", err)
		return nil, newNotFillableError("This form doesn’t let its fields be filled in. Ask the facility for an unrestricted copy.")
	}
	if err != nil {
		return nil, err
	}
	if len(filled.RefusedNames) > 0 {
		return nil, describeRefusals(form.fields, filled.RefusedNames)
	}
	row, err := document.StoreGeneratedPDF(ctx, h.Dependencies, document.TrimExtension(form.document.Name)+" (filled).pdf", filled.Content)
	return FillApplication201JSONResponse(document.ConvertDocument(row)), err
}

func describeRefusals(fields []pdf.FormField, refusedNames []string) error {
	messages := map[string]string{}
	for index, field := range fields {
		if slices.Contains(refusedNames, field.Name) {
			messages[formatAnswerPath(index)] = lo.Ternary(len(field.Options) > 0, chooseOptionMessage,
				"This is too long for the box, or has a character that the form can’t print.")
		}
	}
	refusal := problem.New(http.StatusUnprocessableEntity, "validation_failed",
		fmt.Sprintf("The form can’t show %s. Change what is marked, then try again.", text.FormatCount(len(messages), "answer")))
	refusal.FieldErrors = messages
	return refusal
}
