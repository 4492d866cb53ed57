package servertest

import (
	"time"

	"github.com/pquerna/otp/totp"
	"github.com/samber/lo"

	"capnora.app/server/internal/feature/twostep"
)

// FakeAuthenticator is a user's authenticator app, with the recovery codes that they saved.
type FakeAuthenticator struct {
	Secret        string
	RecoveryCodes []string
	clock         *FakeClock
}

// StartTwoStepSetup returns an authenticator that holds a new secret, not yet enabled.
func (c *Client) StartTwoStepSetup(password string) FakeAuthenticator {
	setup := Decode[twostep.TwoStepSetup](c.Post("/me/two-step/setup", Object{"password": password}))
	return FakeAuthenticator{Secret: setup.Secret, clock: c.server.Clock}
}

// EnableTwoStep turns two-step sign-in on, and moves the clock to the authenticator's next code.
func (c *Client) EnableTwoStep(password string) FakeAuthenticator {
	authenticator := c.StartTwoStepSetup(password)
	authenticator.RecoveryCodes = Decode[twostep.RecoveryCodes](c.Post("/me/two-step/enable", Object{"code": authenticator.GetCode()})).Codes
	c.server.Clock.Advance(30 * time.Second)
	return authenticator
}

// GetCode returns the code that the app shows at the server's time.
func (a FakeAuthenticator) GetCode() string {
	return lo.Must(totp.GenerateCode(a.Secret, a.clock.Now()))
}
