package twostep

import (
	"crypto/rand"
	"encoding/hex"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/pquerna/otp"
	"github.com/pquerna/otp/totp"
	"github.com/samber/lo"

	"capnora.app/server/internal/platform/secret"
)

const (
	stepSeconds       = 30
	recoveryCodeCount = 10
	// recoveryCodeLength base32 characters hold 60 bits.
	recoveryCodeLength      = 12
	recoveryCodeGroupLength = 4
)

// codeSeparators are ignored, since authenticator apps and the list of recovery codes both show groups.
var codeSeparators = strings.NewReplacer(" ", "", "-", "")

// misreadDigits are not in the base32 alphabet, so each stands for the letter that it resembles.
var misreadDigits = strings.NewReplacer("0", "O", "1", "I", "8", "B")

// findTimeStep returns the time step after lastUsedStep whose code this is. It allows one step of clock drift.
func findTimeStep(totpSecret, code string, now time.Time, lastUsedStep int64) (step int64, isFound bool) {
	currentStep := now.Unix() / stepSeconds
	options := totp.ValidateOpts{Period: stepSeconds, Digits: otp.DigitsSix}
	return lo.Find([]int64{currentStep - 1, currentStep, currentStep + 1}, func(step int64) bool {
		isValid, err := totp.ValidateCustom(codeSeparators.Replace(code), totpSecret, time.Unix(step*stepSeconds, 0), options)
		return step > lastUsedStep && isValid && err == nil
	})
}

func generateRecoveryCodes() []string {
	return lo.Times(recoveryCodeCount, func(int) string {
		return strings.Join(lo.ChunkString(rand.Text()[:recoveryCodeLength], recoveryCodeGroupLength), "-")
	})
}

// hashRecoveryCode is keyed, so that a copy of the database alone cannot be searched for the codes.
func hashRecoveryCode(key string, userID uuid.UUID, code string) string {
	normalized := misreadDigits.Replace(strings.ToUpper(codeSeparators.Replace(code)))
	return hex.EncodeToString(secret.ComputeMAC(key, "recovery code", userID.String(), normalized))
}
