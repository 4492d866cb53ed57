package sharelink

import (
	"context"
	"math"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/secret"
	"capnora.app/server/internal/platform/text"
)

const (
	maxPasscodeFailures = 5
	lockoutDuration     = 15 * time.Minute
	accessCookieName    = "capnora_share"
	accessLifetime      = 2 * time.Hour
)

var errPasscodeRequired = problem.New(http.StatusForbidden, "passcode_required", "")

func (h *handler) submitPasscode(w http.ResponseWriter, r *http.Request) error {
	link, err := h.getActiveLink(r)
	if err != nil {
		return err
	}
	if link.PasscodeHash != nil {
		if err := h.verifyPasscode(r.Context(), link.ID, normalizePasscode(r.PostFormValue("passcode"))); err != nil {
			return err
		}
		if err := h.setAccessCookie(w, r, link); err != nil {
			return err
		}
	}
	http.Redirect(w, r, getPagePath(r), http.StatusSeeOther)
	return nil
}

// authorizeRecipient returns the request's link if it is active and the browser has passed its passcode.
func (h *handler) authorizeRecipient(r *http.Request) (db.ShareLink, error) {
	link, err := h.getActiveLink(r)
	if err != nil || link.PasscodeHash == nil || h.hasAccessCookie(r, link) {
		return link, err
	}
	if err := checkLockout(link.LockedUntil, h.Clock.Now()); err != nil {
		return db.ShareLink{}, err
	}
	return db.ShareLink{}, errPasscodeRequired
}

func (h *handler) getActiveLink(r *http.Request) (db.ShareLink, error) {
	return h.Database.GetActiveShareLink(r.Context(), db.GetActiveShareLinkParams{
		TokenHash: secret.HashToken(chi.URLParam(r, "token")), Now: h.Clock.Now(),
	})
}

// verifyPasscode compares under the row lock, so that parallel guesses share one allowance.
func (h *handler) verifyPasscode(ctx context.Context, linkID uuid.UUID, passcode string) error {
	var refusal error
	err := h.Database.Transact(ctx, func(tx *db.Tx) error {
		link, err := tx.GetShareLinkForUpdate(ctx, linkID)
		if err != nil {
			return err
		}
		if err := checkLockout(link.LockedUntil, tx.Now); err != nil {
			return err
		}
		lockout := db.SetShareLinkLockoutParams{ID: linkID}
		switch {
		case secret.VerifyPassword(link.PasscodeHash, passcode):
		case link.FailureCount+1 < maxPasscodeFailures:
			lockout.FailureCount = link.FailureCount + 1
			refusal = newWrongPasscodeError(maxPasscodeFailures - lockout.FailureCount)
		default:
			lockout.LockedUntil = new(tx.Now.Add(lockoutDuration))
			refusal = checkLockout(lockout.LockedUntil, tx.Now)
		}
		return tx.SetShareLinkLockout(ctx, lockout)
	})
	if err != nil {
		return err
	}
	return refusal
}

func newWrongPasscodeError(remainingAttemptCount int) error {
	return problem.New(http.StatusForbidden, "wrong_passcode",
		"That passcode isn’t right. Check its capital letters. You have "+text.FormatCount(remainingAttemptCount, "attempt")+" left.")
}

func checkLockout(lockedUntil *time.Time, now time.Time) error {
	if lockedUntil == nil || !lockedUntil.After(now) {
		return nil
	}
	minuteCount := int(math.Ceil(min(lockedUntil.Sub(now), lockoutDuration).Minutes()))
	return problem.New(http.StatusTooManyRequests, "link_locked",
		"There were too many wrong passcodes. Try again in "+text.FormatCount(minuteCount, "minute")+".")
}

func (h *handler) setAccessCookie(w http.ResponseWriter, r *http.Request, link db.ShareLink) error {
	claims := jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(h.Clock.Now().Add(accessLifetime))}
	value, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(h.deriveCookieKey(link))
	if err != nil {
		return err
	}
	http.SetCookie(w, &http.Cookie{
		Name: accessCookieName, Value: value, Path: getPagePath(r),
		HttpOnly: true, Secure: h.Config.UsesHTTPS(), SameSite: http.SameSiteLaxMode,
	})
	return nil
}

func (h *handler) hasAccessCookie(r *http.Request, link db.ShareLink) bool {
	cookie, err := r.Cookie(accessCookieName)
	if err != nil {
		return false
	}
	_, err = jwt.Parse(cookie.Value, func(*jwt.Token) (any, error) { return h.deriveCookieKey(link), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(h.Clock.Now))
	return err == nil
}

// deriveCookieKey gives each link its own key, so that one link's cookie opens no other.
func (h *handler) deriveCookieKey(link db.ShareLink) []byte {
	return secret.ComputeMAC(h.Config.SigningKey, "share_cookie", link.ID.String())
}

// normalizePasscode removes what copying and pasting adds.
func normalizePasscode(passcode string) string {
	return norm.NFC.String(strings.TrimSpace(passcode))
}

func getPagePath(r *http.Request) string {
	return "/share/" + chi.URLParam(r, "token")
}
