package dataimport

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/problem"
)

const maxOfferCount = 200

func (h *handler) ListCredentialOffers(ctx context.Context, _ ListCredentialOffersRequestObject) (ListCredentialOffersResponseObject, error) {
	userID, response := authorization.GetUserID(ctx), ListCredentialOffers200JSONResponse{Items: []CredentialOffer{}}
	rows, err := h.Database.ListCredentialOffers(ctx, userID)
	if err != nil || len(rows) == 0 {
		return response, err
	}
	wallet, err := loadWallet(ctx, h.Database.Queries, userID)
	for _, row := range rows {
		if input := convertOffer(row); len(response.Items) < maxOfferCount && wallet.addIfMissing("", input) {
			response.Items = append(response.Items, CredentialOffer{
				ID: row.ID, MemberID: row.MemberID, OrganizationName: row.OrganizationName, Category: input.Category,
				Title: credential.FormatTitle(input.Title, input.State), Detail: describeCredential(input),
			})
		}
	}
	return response, err
}

func (h *handler) AnswerCredentialOffers(ctx context.Context, request AnswerCredentialOffersRequestObject) (AnswerCredentialOffersResponseObject, error) {
	userID, answeredIDs := authorization.GetUserID(ctx), slices.Concat(request.Body.AcceptedIds, request.Body.DeclinedIds)
	return AnswerCredentialOffers204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		if err := lockDestination(ctx, tx, userID); err != nil {
			return err
		}
		rows, rowsErr := tx.ListCredentialOffers(ctx, userID)
		wallet, walletErr := loadWallet(ctx, tx.Queries, userID)
		if err := errors.Join(rowsErr, walletErr); err != nil {
			return err
		}
		rowsByID := lo.KeyBy(rows, func(row db.ListCredentialOffersRow) uuid.UUID { return row.ID })
		if !lo.Every(lo.Keys(rowsByID), answeredIDs) {
			return problem.ErrNotFound
		}
		inputs := lo.FilterMap(request.Body.AcceptedIds, func(id uuid.UUID, _ int) (credential.CredentialInput, bool) {
			input := convertOffer(rowsByID[id])
			return input, wallet.addIfMissing("", input)
		})
		if err := credential.InsertCredentials(ctx, tx, userID, inputs); err != nil {
			return err
		}
		if err := tx.DeleteImportedCredentials(ctx, answeredIDs); err != nil {
			return err
		}
		return audit.RecordOwnAction(ctx, tx, userID, "credential_offers.answered", userID)
	})
}

func convertOffer(row db.ListCredentialOffersRow) credential.CredentialInput {
	return credential.CredentialInput{
		Category: apitypes.CredentialCategory(row.Category), Title: row.Title, Number: row.Number, Issuer: row.Issuer, State: row.State,
		IssuedOn: row.IssuedOn, ExpiresOn: row.ExpiresOn, CeuHours: row.CeuHours, CreditType: (*credential.CreditType)(row.CreditType),
	}
}
