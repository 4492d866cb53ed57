// Package live owns the event stream that tells the app what to refetch. Database triggers publish the events,
// so they reach every instance and no feature imports this package.
package live

import (
	"context"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/problem"
)

const (
	// sessionsTopic says that one of the user's sessions has ended. It is not sent to clients.
	sessionsTopic LiveTopic = "sessions"
	// heartbeatInterval is under the idle timeout of common proxies.
	heartbeatInterval = 25 * time.Second
	// maxStreamDuration makes a client present an access token as often as one expires.
	maxStreamDuration = 15 * time.Minute
)

type handler struct {
	feature.Dependencies
	hub *hub
}

// Register adds the feature's route.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{Dependencies: dependencies, hub: &hub{
		connectionConfig: dependencies.Database.Pool.Config().ConnConfig, logger: dependencies.Logger,
		subscriptionsByUser: map[uuid.UUID][]subscription{},
	}}
	registry.Router.Get("/events", httpserver.HandleErrors(h.streamEvents))
	registry.ShutdownHooks = append(registry.ShutdownHooks, h.hub.shutDown)
}

func (h *handler) streamEvents(w http.ResponseWriter, r *http.Request) error {
	ctx, cancel := context.WithTimeout(r.Context(), maxStreamDuration)
	defer cancel()
	userID := authorization.GetUserID(ctx)
	topics, err := h.hub.subscribe(ctx, userID)
	if err != nil {
		return err
	}
	defer h.hub.unsubscribe(userID, topics)
	// The session can end between authentication and the subscription.
	if err := h.requireSession(ctx); err != nil {
		return err
	}
	w.Header().Set("Content-Type", "text/event-stream")
	w.Header().Set("X-Accel-Buffering", "no")
	frame, isOpen := formatEvent(LiveTopicAll), r.Method != http.MethodHead
	for isOpen {
		if _, err := io.WriteString(w, frame); err != nil {
			return err
		}
		if err := http.NewResponseController(w).Flush(); err != nil {
			return err
		}
		frame, isOpen = h.waitForFrame(ctx, topics)
	}
	return nil
}

func (h *handler) waitForFrame(ctx context.Context, topics subscription) (frame string, isOpen bool) {
	const heartbeatFrame = ":\n\n"
	select {
	case <-ctx.Done():
		return "", false
	case <-time.After(heartbeatInterval):
		return heartbeatFrame, true
	case topic, isSubscribed := <-topics:
		if topic == sessionsTopic {
			return heartbeatFrame, h.requireSession(ctx) == nil
		}
		return formatEvent(topic), isSubscribed
	}
}

func (h *handler) requireSession(ctx context.Context) error {
	_, err := h.Database.GetPrincipal(ctx, authorization.GetPrincipal(ctx).SessionID)
	if db.IsNoRows(err) {
		return problem.ErrUnauthenticated
	}
	return err
}

func formatEvent(topic LiveTopic) string {
	return "data: " + string(topic) + "\n\n"
}
