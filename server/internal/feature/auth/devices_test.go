package auth_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/auth"
	"capnora.app/server/internal/servertest"
)

func signInDevice(server *servertest.Server, deviceName string) *servertest.Client {
	return useSession(server, server.NewClient("").Post("/auth/login", servertest.Object{"email": email, "password": password, "deviceName": deviceName}))
}

func findCurrentSession(device *servertest.Client) auth.DeviceSession {
	sessions := servertest.DecodeItems[auth.DeviceSession](device.Get("/me/sessions"))
	return lo.Must(lo.Find(sessions, func(session auth.DeviceSession) bool { return session.IsCurrent }))
}

func TestListSessions_MarksTheCallersDevice(t *testing.T) {
	server := startWithAccount(t)
	signInDevice(server, "iPad Air")

	assert.Equal(t, "Pixel 9", *findCurrentSession(signInDevice(server, "Pixel 9")).DeviceName)
}

func TestEndSession_SignsTheDeviceOutAtOnce(t *testing.T) {
	server := startWithAccount(t)
	phone, tablet := signInDevice(server, "Pixel 9"), signInDevice(server, "iPad Air")

	phone.Delete("/me/sessions/" + findCurrentSession(tablet).ID.String()).RequireSuccess()

	tablet.Get("/me").AssertProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestEndSession_HidesAnotherUsersSession(t *testing.T) {
	server := servertest.Start(t)

	server.CreateUser().Delete("/me/sessions/" + findCurrentSession(server.CreateUser()).ID.String()).AssertNotFound()
}
