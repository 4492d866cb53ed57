// Package form owns form templates, and the rules that turn a member's answers into a signed PDF.
package form

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/problem"
)

const maxTemplateCount = 200

var errTooManyTemplates = problem.New(http.StatusConflict, "too_many_forms",
	fmt.Sprintf("An organization can have %d forms. Delete one you no longer use.", maxTemplateCount))

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	mountRoutes(registry.Router, &handler{dependencies})
	registry.PersonalData.ExemptTables("Belongs to the organization.", "form_templates")
}

// ResolveTemplates checks template ids from a request body and protects them from deletion until commit.
// It returns the templates in the order of ids.
func ResolveTemplates(ctx context.Context, tx *db.Tx, organizationID uuid.UUID, ids ...uuid.UUID) ([]db.FormTemplate, error) {
	templates, err := tx.LockFormTemplates(ctx, db.LockFormTemplatesParams{OrganizationID: organizationID, Ids: ids})
	if err == nil && len(templates) != len(ids) {
		return nil, problem.ErrNotFound
	}
	return templates, err
}

func (h *handler) ListFormTemplates(ctx context.Context, request ListFormTemplatesRequestObject) (ListFormTemplatesResponseObject, error) {
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	rows, err := h.Database.ListFormTemplates(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	items := make([]FormTemplate, len(rows))
	for index, row := range rows {
		definition, err := DecodeDefinition(row.Definition)
		if err != nil {
			return nil, err
		}
		items[index] = convertTemplate(row, definition)
	}
	return ListFormTemplates200JSONResponse{Items: items}, nil
}

func (h *handler) PutFormTemplate(ctx context.Context, request PutFormTemplateRequestObject) (PutFormTemplateResponseObject, error) {
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	definition, err := normalizeDefinition(*request.Body)
	if err != nil {
		return nil, err
	}
	encoded, err := json.Marshal(definition)
	if err != nil {
		return nil, err
	}
	var stored db.FormTemplate
	err = h.Database.Transact(ctx, func(tx *db.Tx) error {
		// The lock keeps concurrent writes within maxTemplateCount.
		if err := organization.Lock(ctx, tx, request.ID); err != nil {
			return err
		}
		stored, err = tx.UpsertFormTemplate(ctx, db.UpsertFormTemplateParams{ID: request.TemplateID, OrganizationID: request.ID, Definition: encoded, UpdatedAt: tx.Now})
		if err != nil {
			return err
		}
		if templateCount, err := tx.CountFormTemplates(ctx, request.ID); err != nil {
			return err
		} else if templateCount > maxTemplateCount {
			return errTooManyTemplates
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: request.ID, TargetID: stored.ID, Action: "form_template.saved", Summary: "Saved a form", Detail: definition.Title,
		})
	})
	return PutFormTemplate200JSONResponse(convertTemplate(stored, definition)), err
}

func (h *handler) DeleteFormTemplate(ctx context.Context, request DeleteFormTemplateRequestObject) (DeleteFormTemplateResponseObject, error) {
	return DeleteFormTemplate204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		if _, err := authorization.RequireAdmin(ctx, tx.Queries, request.ID); err != nil {
			return err
		}
		title, err := tx.DeleteFormTemplate(ctx, db.DeleteFormTemplateParams{ID: request.TemplateID, OrganizationID: request.ID})
		if err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: request.ID, TargetID: request.TemplateID, Action: "form_template.deleted", Summary: "Deleted a form", Detail: title,
		})
	})
}

func convertTemplate(row db.FormTemplate, definition FormDefinition) FormTemplate {
	return FormTemplate{
		ID: row.ID, OrgID: row.OrganizationID, Title: definition.Title, Introduction: definition.Introduction,
		Fields: definition.Fields, UpdatedAt: row.UpdatedAt,
	}
}
