package application

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/storedfile"
)

const chooseOptionMessage = "Choose one of the form’s options."

// storedAnswer has the field's label, so that the user's data export can be read without the form.
type storedAnswer struct {
	ApplicationAnswer
	Label string `json:"label"`
}

// loadAnswers returns nil when the caller has not answered this form.
func (h *handler) loadAnswers(ctx context.Context, form form) (answers []ApplicationAnswer, err error) {
	storageKey, err := h.Database.GetApplicationAnswers(ctx, db.GetApplicationAnswersParams{OwnerID: authorization.GetUserID(ctx), FormHash: form.computeHash()})
	if db.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	content, err := h.Files.ReadAll(storageKey)
	if err != nil {
		return nil, err
	}
	err = json.Unmarshal(content, &answers)
	return answers, err
}

func (h *handler) storeAnswers(ctx context.Context, form form, answers []ApplicationAnswer) error {
	content, err := encodeAnswers(form.fields, answers)
	if err != nil {
		return err
	}
	file, err := h.Files.Create(ctx, bytes.NewReader(content))
	if err != nil {
		return err
	}
	ownerID, formHash := authorization.GetUserID(ctx), form.computeHash()
	return h.Database.Transact(ctx, func(tx *db.Tx) error {
		if err := tx.AcquireLock(ctx, "application:"+ownerID.String()); err != nil {
			return err
		}
		// Deleting the previous row releases its file.
		if err := tx.DeleteApplicationAnswers(ctx, db.DeleteApplicationAnswersParams{OwnerID: ownerID, FormHash: formHash}); err != nil {
			return err
		}
		if err := storedfile.Retain(ctx, tx, file.Key); err != nil {
			return err
		}
		return tx.CreateApplicationAnswers(ctx, db.CreateApplicationAnswersParams{
			OwnerID: ownerID, FormHash: formHash, DocumentID: &form.document.ID, StorageKey: file.Key, UpdatedAt: tx.Now,
		})
	})
}

func encodeAnswers(fields []pdf.FormField, answers []ApplicationAnswer) ([]byte, error) {
	if len(answers) != len(fields) {
		return nil, problem.NewFieldError("answers", "These answers are for a different form. Open the form again.")
	}
	stored := make([]storedAnswer, len(fields))
	for index, field := range fields {
		answer := answers[index]
		isOption := answer.Value == "" || slices.ContainsFunc(field.Options, func(option pdf.FormOption) bool { return option.Value == answer.Value })
		if len(field.Options) > 0 && (!isOption || answer.SourceKey != nil) {
			return nil, problem.NewFieldError(formatAnswerPath(index), chooseOptionMessage)
		}
		stored[index] = storedAnswer{ApplicationAnswer: answer, Label: convertField(field, index).Label}
	}
	return json.Marshal(stored)
}

func formatAnswerPath(index int) string {
	return fmt.Sprintf("answers.%d", index)
}
