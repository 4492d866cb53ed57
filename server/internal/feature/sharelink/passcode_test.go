package sharelink_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/servertest"
)

const passcode = "482913"

func shareWithPasscode(t *testing.T) sharedPacket {
	return shareAttachment(t, card, servertest.Object{"passcode": passcode})
}

func (s sharedPacket) submitPasscode(value string) servertest.Response {
	return s.recipient.Post(s.pagePath, url.Values{"passcode": {value}})
}

func (s sharedPacket) submitWrongPasscodes(count int) map[int]int {
	return servertest.CountStatuses(count, func() servertest.Response { return s.submitPasscode("000000") })
}

func TestPasscode_HidesEverythingUntilEntered(t *testing.T) {
	shared := shareWithPasscode(t)

	for _, path := range append(shared.listDownloadPaths(), shared.pagePath) {
		page := string(shared.recipient.Get(path).Body)
		assert.Contains(t, page, "Enter the passcode", path)
		assert.NotRegexp(t, "Whitfield|Mercy|ACLS", page, path)
	}
}

func TestPasscode_PromptIsNotAView(t *testing.T) {
	shared := shareWithPasscode(t)

	shared.recipient.Get(shared.pagePath).RequireSuccess()

	assert.Empty(t, shared.listEventKinds())
}

func TestPasscode_IsAcceptedWithPastedWhitespace(t *testing.T) {
	assert.Contains(t, string(shareWithPasscode(t).submitPasscode(" "+passcode+"\n").RequireSuccess()), "Dana Whitfield, CRNA")
}

func TestPasscode_UnlocksOnlyTheBrowserThatEnteredIt(t *testing.T) {
	shared := shareWithPasscode(t)

	shared.submitPasscode(passcode).RequireSuccess()

	assert.Equal(t, http.StatusOK, shared.recipient.Get(shared.pagePath+"/packet.pdf").Status)
	assert.Equal(t, http.StatusForbidden, shared.server.NewClient("").Get(shared.pagePath+"/packet.pdf").Status)
}

func TestPasscode_CookieOpensNoOtherLink(t *testing.T) {
	shared := shareWithPasscode(t)
	_, otherPath := shared.sender.CreateShareLink(shared.packetID, servertest.Object{"passcode": passcode})

	shared.recipient.Header.Set("Cookie", shared.submitPasscode(passcode).Request.Cookies()[0].String())

	assert.Equal(t, http.StatusForbidden, shared.recipient.Get(otherPath+"/packet.pdf").Status)
}

func TestPasscode_IsAskedAgainAfterTwoHours(t *testing.T) {
	shared := shareWithPasscode(t)
	shared.submitPasscode(passcode).RequireSuccess()

	shared.server.Clock.Advance(2 * time.Hour)

	assert.Equal(t, http.StatusForbidden, shared.recipient.Get(shared.pagePath+"/packet.pdf").Status)
}

func TestPasscode_SaysHowManyAttemptsAreLeft(t *testing.T) {
	shared := shareWithPasscode(t)
	shared.submitWrongPasscodes(3)

	assert.Contains(t, string(shared.submitPasscode("000000").Body), "You have 1 attempt left.")
}

func TestPasscode_LocksOnTheFifthOfTwentyParallelGuesses(t *testing.T) {
	actual := shareWithPasscode(t).submitWrongPasscodes(20)

	assert.Equal(t, map[int]int{http.StatusForbidden: 4, http.StatusTooManyRequests: 16}, actual)
}

func TestPasscode_LockRefusesTheRightPasscodeAndSaysWhenToRetry(t *testing.T) {
	shared := shareWithPasscode(t)
	shared.submitWrongPasscodes(5)
	shared.server.Clock.Advance(14 * time.Minute)

	assert.Contains(t, string(shared.submitPasscode(passcode).Body), "Try again in 1 minute.")
}

func TestPasscode_LockEndsAfterFifteenMinutes(t *testing.T) {
	shared := shareWithPasscode(t)
	shared.submitWrongPasscodes(5)
	shared.server.Clock.Advance(15 * time.Minute)

	assert.Contains(t, string(shared.submitPasscode(passcode).Body), "Download PDF")
}
