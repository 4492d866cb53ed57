package twostep_test

import (
	"encoding/hex"
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/twostep"
	"capnora.app/server/internal/servertest"
)

const password = "correct horse"

func startWithUser(t *testing.T) (*servertest.Server, *servertest.Client) {
	server := servertest.Start(t)
	return server, server.CreateUserWith(servertest.Profile{Password: password})
}

func getSignInStatus(server *servertest.Server, user *servertest.Client) int {
	return server.NewClient("").Post("/auth/login", servertest.Object{"email": user.User.Email, "password": password}).Status
}

func TestSetup_RequiresProofOfIdentity(t *testing.T) {
	_, user := startWithUser(t)

	user.Post("/me/two-step/setup", servertest.Object{}).AssertProblem(http.StatusForbidden, "reauthentication_required")
}

func TestSetup_LeavesSignInUnchangedUntilACodeIsVerified(t *testing.T) {
	server, user := startWithUser(t)
	user.StartTwoStepSetup(password)

	user.Post("/me/two-step/enable", servertest.Object{"code": "wrong"}).AssertProblem(http.StatusUnprocessableEntity, "wrong_code")

	assert.Equal(t, http.StatusOK, getSignInStatus(server, user))
}

func TestSetup_CannotReplaceAnEnabledSecret(t *testing.T) {
	_, user := startWithUser(t)
	user.EnableTwoStep(password)

	user.Post("/me/two-step/setup", servertest.Object{"password": password}).AssertProblem(http.StatusConflict, "two_step_on")
}

func TestEnable_EndsTheOtherSessions(t *testing.T) {
	server, user := startWithUser(t)
	otherDevice := server.NewClient(lo.Must(server.SignIn(t.Context(), user.User)).AccessToken)

	user.EnableTwoStep(password)

	otherDevice.Get("/me").AssertProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestEnable_AcceptsOneOfTwoConcurrentRequests(t *testing.T) {
	_, user := startWithUser(t)
	body := servertest.Object{"code": user.StartTwoStepSetup(password).GetCode()}

	actual := servertest.CountStatuses(2, func() servertest.Response { return user.Post("/me/two-step/enable", body) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, actual)
}

func TestEnable_StoresNoSecretInPlaintext(t *testing.T) {
	server, user := startWithUser(t)

	authenticator := user.EnableTwoStep(password)

	dump, recoveryCode := server.DumpTable("authenticators"), authenticator.RecoveryCodes[0]
	for _, plaintext := range []string{authenticator.Secret, recoveryCode, strings.ReplaceAll(recoveryCode, "-", "")} {
		assert.NotContains(t, dump, plaintext)
		assert.NotContains(t, dump, hex.EncodeToString([]byte(plaintext)))
	}
}

func TestDisable_RestoresOneStepSignIn(t *testing.T) {
	server, user := startWithUser(t)

	user.Post("/me/two-step/disable", servertest.Object{"code": user.EnableTwoStep(password).GetCode()}).RequireSuccess()

	assert.Equal(t, http.StatusOK, getSignInStatus(server, user))
}

func TestDisable_RejectsAWrongCode(t *testing.T) {
	_, user := startWithUser(t)
	user.EnableTwoStep(password)

	user.Post("/me/two-step/disable", servertest.Object{"code": "wrong"}).AssertProblem(http.StatusUnprocessableEntity, "wrong_code")

	assert.Equal(t, twostep.TwoStepStatus{IsEnabled: true, RecoveryCodeCount: 10}, servertest.Decode[twostep.TwoStepStatus](user.Get("/me/two-step")))
}

func TestDisable_NotifiesTheUser(t *testing.T) {
	server, user := startWithUser(t)

	user.Post("/me/two-step/disable", servertest.Object{"code": user.EnableTwoStep(password).GetCode()}).RequireSuccess()

	assert.Contains(t, server.DumpTable("notifications"), "Two-step sign-in is off")
}

func TestReplaceRecoveryCodes_InvalidatesThePreviousCodes(t *testing.T) {
	_, user := startWithUser(t)
	authenticator := user.EnableTwoStep(password)

	replaced := servertest.Decode[twostep.RecoveryCodes](user.Post("/me/two-step/recovery-codes", servertest.Object{"code": authenticator.GetCode()}))

	user.Post("/me/two-step/disable", servertest.Object{"code": authenticator.RecoveryCodes[0]}).AssertProblem(http.StatusUnprocessableEntity, "wrong_code")
	user.Post("/me/two-step/disable", servertest.Object{"code": replaced.Codes[0]}).RequireSuccess()
}

func TestPolicy_CannotLockOutTheAdminWhoSetsIt(t *testing.T) {
	organization := servertest.Start(t).CreateOrganization(nil)

	response := organization.Admin.Put(organization.Path+"/two-step-policy", servertest.Object{"isRequired": true})

	response.AssertProblem(http.StatusConflict, "two_step_off")
}

func TestPolicy_AdmitsOnlyAdminsWithTwoStepSignIn(t *testing.T) {
	server, enrolledAdmin := startWithUser(t)
	organization := server.CreateOrganization(nil)
	organization.InviteUser(enrolledAdmin, "admin").AcceptInvitation()
	enrolledAdmin.EnableTwoStep(password)

	enrolledAdmin.Put(organization.Path+"/two-step-policy", servertest.Object{"isRequired": true}).RequireSuccess()

	enrolledAdmin.Get(organization.Path + "/members").RequireSuccess()
	organization.Admin.Get(organization.Path+"/members").AssertProblem(http.StatusForbidden, "two_step_required")
}
