// Package twostep owns the second step of a sign-in: authenticator apps, recovery codes, and organizations' policy on them.
package twostep

import (
	"context"
	"fmt"

	"github.com/pquerna/otp/totp"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/personaldata"
	"capnora.app/server/internal/platform/secret"
)

type handler struct {
	feature.Dependencies
	verifyIdentity account.IdentityVerifier
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies, verifyIdentity account.IdentityVerifier) {
	mountRoutes(registry.Router, &handler{dependencies, verifyIdentity})
	registry.PersonalData.AddTables(personaldata.Table{
		Name: "authenticators", ExportCondition: "user_id = $1", OmittedColumns: []string{"encrypted_secret", "recovery_code_hashes"},
	})
}

func (h *handler) GetTwoStepStatus(ctx context.Context, _ GetTwoStepStatusRequestObject) (GetTwoStepStatusResponseObject, error) {
	authenticator, err := h.Database.GetEnabledAuthenticator(ctx, authorization.GetUserID(ctx))
	if db.IsNoRows(err) {
		return GetTwoStepStatus200JSONResponse{}, nil
	}
	return GetTwoStepStatus200JSONResponse{IsEnabled: true, RecoveryCodeCount: len(authenticator.RecoveryCodeHashes)}, err
}

func (h *handler) StartTwoStepSetup(ctx context.Context, request StartTwoStepSetupRequestObject) (StartTwoStepSetupResponseObject, error) {
	if err := h.verifyIdentity(ctx, *request.Body); err != nil {
		return nil, err
	}
	user, err := h.Database.GetUser(ctx, authorization.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	key, err := totp.Generate(totp.GenerateOpts{Issuer: "Capnora", AccountName: user.Email, Period: stepSeconds})
	if err != nil {
		return nil, fmt.Errorf("generate an authenticator secret for user %s: %w", user.ID, err)
	}
	rowCount, err := h.Database.UpsertPendingAuthenticator(ctx, db.UpsertPendingAuthenticatorParams{
		UserID: user.ID, EncryptedSecret: secret.Encrypt(h.Config.StorageKey, user.ID.String(), key.Secret()),
	})
	if err == nil && rowCount == 0 {
		return nil, errAlreadyEnabled
	}
	return StartTwoStepSetup200JSONResponse{Secret: key.Secret(), URI: key.URL()}, err
}

func (h *handler) EnableTwoStep(ctx context.Context, request EnableTwoStepRequestObject) (EnableTwoStepResponseObject, error) {
	principal, codes := authorization.GetPrincipal(ctx), generateRecoveryCodes()
	err := h.consumeCode(ctx, codeAnswer{userID: principal.UserID, code: request.Body.Code, isSetup: true}, func(tx *db.Tx) error {
		if err := tx.EnableAuthenticator(ctx, db.EnableAuthenticatorParams{UserID: principal.UserID, EnabledAt: &tx.Now}); err != nil {
			return err
		}
		// The lock waits for a sign-in in progress, so that no session without the second step remains.
		if _, err := tx.GetUserForUpdate(ctx, principal.UserID); err != nil {
			return err
		}
		if err := tx.DeleteOtherSessions(ctx, db.DeleteOtherSessionsParams{UserID: principal.UserID, KeptSessionID: principal.SessionID}); err != nil {
			return err
		}
		return h.saveRecoveryCodes(ctx, tx, codes, enabledEvent)
	})
	return EnableTwoStep200JSONResponse{Codes: codes}, err
}

func (h *handler) DisableTwoStep(ctx context.Context, request DisableTwoStepRequestObject) (DisableTwoStepResponseObject, error) {
	userID := authorization.GetUserID(ctx)
	return DisableTwoStep204Response{}, h.consumeCode(ctx, codeAnswer{userID: userID, code: request.Body.Code}, func(tx *db.Tx) error {
		if err := tx.DeleteAuthenticator(ctx, userID); err != nil {
			return err
		}
		return account.RecordSecurityEvent(ctx, tx, userID, disabledEvent)
	})
}

func (h *handler) ReplaceRecoveryCodes(ctx context.Context, request ReplaceRecoveryCodesRequestObject) (ReplaceRecoveryCodesResponseObject, error) {
	codes := generateRecoveryCodes()
	err := h.consumeCode(ctx, codeAnswer{userID: authorization.GetUserID(ctx), code: request.Body.Code}, func(tx *db.Tx) error {
		return h.saveRecoveryCodes(ctx, tx, codes, recoveryCodesReplacedEvent)
	})
	return ReplaceRecoveryCodes200JSONResponse{Codes: codes}, err
}

func (h *handler) saveRecoveryCodes(ctx context.Context, tx *db.Tx, codes []string, event account.SecurityEvent) error {
	userID := authorization.GetUserID(ctx)
	hashes := lo.Map(codes, func(code string, _ int) string { return hashRecoveryCode(h.Config.StorageKey, userID, code) })
	if err := tx.SetRecoveryCodeHashes(ctx, db.SetRecoveryCodeHashesParams{UserID: userID, RecoveryCodeHashes: hashes}); err != nil {
		return err
	}
	return account.RecordSecurityEvent(ctx, tx, userID, event)
}
