package securitytest_test

import (
	"bytes"
	"cmp"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/api"
	"capnora.app/server/internal/servertest"
)

// caller is one column of the matrix.
type caller struct {
	// prepare changes the fixture as the caller's name says, and returns their client.
	prepare func(f *fixture) *servertest.Client
	// audiences are those that the caller belongs to. Every other request must be refused.
	audiences []audience
	// ownRecordNames are the records that prepare replaced with the caller's. A request that names no other is allowed.
	ownRecordNames []string
	// refusalStatuses defaults to 404 alone, so that a refusal does not reveal that the record exists.
	refusalStatuses []int
	// hiddenMarkers must be in no reply that depends on the caller's session.
	hiddenMarkers []string
}

var (
	outsiderAudiences = []audience{anyone, linkHolder, anyUser}
	walletMarkers     = []string{walletMarker, credentialNumber}
	allMarkers        = []string{walletMarker, credentialNumber, staffingMarker}
	namePattern       = regexp.MustCompile(`\$(\w+)`)
)

var callers = map[string]caller{
	"anonymous": {
		prepare:   func(f *fixture) *servertest.Client { return f.NewClient("") },
		audiences: []audience{anyone, linkHolder}, refusalStatuses: []int{http.StatusUnauthorized},
	},
	"another user": {
		prepare:   func(f *fixture) *servertest.Client { return f.CreateUser() },
		audiences: outsiderAudiences, hiddenMarkers: allMarkers,
	},
	"another member": {
		prepare:   func(f *fixture) *servertest.Client { return f.AddMember().Client },
		audiences: outsiderAudiences, hiddenMarkers: allMarkers,
	},
	"the member": {
		prepare:   func(f *fixture) *servertest.Client { return f.Member.Client },
		audiences: []audience{anyone, linkHolder, anyUser, owner, member, memberOrAdmin, ownerOrAdmin, ownerOrConsentedAdmin},
	},
	"the member after removal": {
		prepare: func(f *fixture) *servertest.Client {
			f.Admin.Delete(f.Member.Path).RequireSuccess()
			return f.Member.Client
		},
		audiences: []audience{anyone, anyUser, owner, ownerOrAdmin, ownerOrConsentedAdmin},
	},
	"an admin who has not accepted": {
		prepare:   func(f *fixture) *servertest.Client { return f.InviteUser(f.CreateUser(), "admin").Client },
		audiences: outsiderAudiences, hiddenMarkers: allMarkers,
	},
	"a removed admin": {
		prepare: func(f *fixture) *servertest.Client {
			f.sendRequest(f.Admin, ownershipTransfer.requestLine, ownershipTransfer.body).RequireSuccess()
			f.secondAdmin.Delete(f.Path + "/members/" + getFirstID(f.Admin.Get("/memberships")).String()).RequireSuccess()
			return f.Admin
		},
		audiences: outsiderAudiences, hiddenMarkers: allMarkers,
	},
	"another organization's admin": {
		prepare:   func(f *fixture) *servertest.Client { return f.CreateScheduler(f.Member.Client, nil).Admin },
		audiences: outsiderAudiences, hiddenMarkers: allMarkers,
	},
	"another organization's admin, through that organization": buildOtherAdmin("org"),
	"another organization's admin, through its membership":    buildOtherAdmin("org", "member", "facility"),
	"an admin after consent is withdrawn": {
		prepare: func(f *fixture) *servertest.Client {
			f.Member.UpdateSharing(object{"shareConsent": false})
			return f.Admin
		},
		audiences: []audience{anyone, anyUser, admin, memberOrAdmin, ownerOrAdmin}, hiddenMarkers: walletMarkers,
		// Building a packet answers 409 with the reason, since the admin can still see the member.
		refusalStatuses: []int{http.StatusNotFound, http.StatusConflict},
	},
	"an admin without the required second step": {
		prepare: func(f *fixture) *servertest.Client {
			f.ExecSQL("UPDATE organizations SET requires_two_step = true")
			return f.Admin
		},
		audiences: outsiderAudiences, refusalStatuses: []int{http.StatusForbidden, http.StatusNotFound}, hiddenMarkers: allMarkers,
	},
}

// buildOtherAdmin returns an admin of the clinician's second organization, who mixes its ids with the fixture's.
func buildOtherAdmin(ownRecordNames ...string) caller {
	prepare := func(f *fixture) *servertest.Client {
		other := f.CreateScheduler(f.Member.Client, object{"type": "program"})
		other.Member.UpdateSharing(object{"allowsPackets": true})
		otherIDs := map[string]uuid.UUID{"org": other.ID, "member": other.Member.ID, "facility": other.FacilityID}
		f.recordIDs = lo.Assign(f.recordIDs, lo.PickByKeys(otherIDs, ownRecordNames))
		return other.Admin
	}
	return caller{prepare: prepare, audiences: outsiderAudiences, ownRecordNames: ownRecordNames, hiddenMarkers: allMarkers}
}

func (c caller) isAllowed(f *fixture, request requestCase) bool {
	bodyText, _ := request.body.(string)
	recordNames := lo.FilterMap(namePattern.FindAllStringSubmatch(request.requestLine+" "+bodyText, -1), func(match []string, _ int) (string, bool) {
		return match[1], lo.HasKey(f.recordIDs, match[1])
	})
	return slices.Contains(c.audiences, request.audience) || len(recordNames) > 0 && lo.Every(c.ownRecordNames, recordNames)
}

func (c caller) assertRefused(t *testing.T, f *fixture, client *servertest.Client, requests []requestCase) {
	expectedStatuses, rowsBefore := lo.CoalesceSliceOrEmpty(c.refusalStatuses, []int{http.StatusNotFound}), dumpDatabase(t, f.Server)
	for _, request := range requests {
		response := f.sendRequest(client, request.requestLine, request.body)
		assert.Contains(t, expectedStatuses, response.Status, "%s: %.200s", request.requestLine, response.Body)
	}
	for table, rows := range dumpDatabase(t, f.Server) {
		assert.Equal(t, rowsBefore[table], rows, "a refused request changed table %s", table)
	}
}

func (c caller) assertNothingDisclosed(t *testing.T, f *fixture, client *servertest.Client, requests []requestCase) {
	for _, request := range requests {
		response := f.sendRequest(f.startSession(t, client), request.requestLine, request.body)
		assert.Less(t, response.Status, http.StatusInternalServerError, request.requestLine)
		if !request.audience.needsSession() {
			continue
		}
		content := response.Body
		if response.Header.Get("Content-Type") == "application/zip" {
			content = bytes.Join(lo.Values(servertest.ReadZIP(t, content)), nil)
		}
		for _, marker := range c.hiddenMarkers {
			assert.False(t, bytes.Contains(content, []byte(marker)), "%s discloses %q", request.requestLine, marker)
		}
	}
}

func (a audience) needsSession() bool {
	return a != anyone && a != linkHolder
}

// findRoute returns the method and the route pattern of request, such as "GET /files/{id}".
func findRoute(router chi.Routes, request requestCase) string {
	method, target, _ := strings.Cut(strings.Replace(request.requestLine, http.MethodHead, http.MethodGet, 1), " ")
	path, _, _ := strings.Cut(target, "?")
	return method + " " + cmp.Or(router.Find(chi.NewRouteContext(), method, path), path)
}

func TestAuthorization_Matrix(t *testing.T) {
	t.Parallel()
	for name, caller := range callers {
		t.Run(name, func(t *testing.T) {
			f := createFixture(servertest.Start(t))
			client := caller.prepare(f)
			allowed, forbidden := lo.FilterReject(listCases(), func(request requestCase, _ int) bool { return caller.isAllowed(f, request) })

			// The refusals come first, while every record still exists.
			caller.assertRefused(t, f, f.startSession(t, client), forbidden)
			caller.assertNothingDisclosed(t, f, client, allowed)
		})
	}
}

func TestAuthorization_HasACaseForEveryOperation(t *testing.T) {
	router, contract := servertest.Start(t).Router, lo.Must(api.LoadContract())
	coveredRoutes := lo.Map(listCases(), func(request requestCase, _ int) string { return findRoute(router, request) })

	for pattern, pathItem := range contract.Paths.Map() {
		for method := range pathItem.Operations() {
			assert.True(t, slices.Contains(coveredRoutes, method+" "+pattern), "listCases has no case for %s %s", method, pattern)
		}
	}
}
