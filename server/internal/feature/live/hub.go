package live

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"capnora.app/server/internal/platform/problem"
)

const (
	// maxSubscriptionsPerUser is enforced by ending the oldest, which is the most likely to be a dead connection.
	maxSubscriptionsPerUser = 16
	topicBufferSize         = 64
	connectTimeout          = 5 * time.Second
)

var errShuttingDown = problem.New(http.StatusServiceUnavailable, "shutting_down", "Capnora is restarting. Try again in a moment.")

// subscription receives one user's topics. The hub closes it whenever it could miss one, so its client catches up.
type subscription chan LiveTopic

// event is the payload that the SQL function publish_live_event sends.
type event struct {
	Topic   LiveTopic   `json:"topic"`
	UserIDs []uuid.UUID `json:"userIds"`
}

// hub fans one LISTEN connection out to this instance's subscriptions. The connection is open while there are any.
type hub struct {
	connectionConfig *pgx.ConnConfig
	logger           *slog.Logger

	mutex               sync.Mutex
	subscriptionsByUser map[uuid.UUID][]subscription
	stopListening       context.CancelFunc
	isShutDown          bool
}

// subscribe returns once every later commit is certain to reach the subscription.
func (h *hub) subscribe(ctx context.Context, userID uuid.UUID) (subscription, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isShutDown {
		return nil, errShuttingDown
	}
	if len(h.subscriptionsByUser) == 0 {
		if err := h.startListening(ctx); err != nil {
			return nil, err
		}
	}
	topics := make(subscription, topicBufferSize)
	h.subscriptionsByUser[userID] = append(h.subscriptionsByUser[userID], topics)
	if subscriptions := h.subscriptionsByUser[userID]; len(subscriptions) > maxSubscriptionsPerUser {
		h.removeLocked(userID, subscriptions[0])
	}
	return topics, nil
}

func (h *hub) unsubscribe(userID uuid.UUID, topics subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeLocked(userID, topics)
}

// shutDown ends every subscription and refuses new ones.
func (h *hub) shutDown() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isShutDown = true
	h.removeAllLocked()
}

func (h *hub) startListening(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(ctx, h.connectionConfig)
	if err != nil {
		return fmt.Errorf("connect for live events: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN live_events"); err != nil {
		return errors.Join(fmt.Errorf("listen for live events: %w", err), connection.Close(ctx))
	}
	listenContext, stopListening := context.WithCancel(context.Background())
	h.stopListening = stopListening
	go func() {
		err := errors.Join(h.receiveEvents(listenContext, connection), connection.Close(context.Background()))
		h.mutex.Lock()
		defer h.mutex.Unlock()
		if listenContext.Err() == nil {
			h.logger.Warn("live event connection lost", "error", err)
			h.removeAllLocked()
		}
	}()
	return nil
}

func (h *hub) receiveEvents(ctx context.Context, connection *pgx.Conn) error {
	for {
		message, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var received event
		if err := json.Unmarshal([]byte(message.Payload), &received); err != nil {
			return fmt.Errorf("decode live event: %w", err)
		}
		h.dispatchEvent(received)
	}
}

func (h *hub) dispatchEvent(received event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, userID := range received.UserIDs {
		for _, topics := range h.subscriptionsByUser[userID] {
			select {
			case topics <- received.Topic:
			default:
				h.removeLocked(userID, topics)
			}
		}
	}
}

func (h *hub) removeAllLocked() {
	for userID, subscriptions := range h.subscriptionsByUser {
		for _, topics := range subscriptions {
			h.removeLocked(userID, topics)
		}
	}
}

// removeLocked replaces the user's slice, so a caller may be ranging over it.
func (h *hub) removeLocked(userID uuid.UUID, topics subscription) {
	if !slices.Contains(h.subscriptionsByUser[userID], topics) {
		return
	}
	close(topics)
	h.subscriptionsByUser[userID] = lo.Without(h.subscriptionsByUser[userID], topics)
	if len(h.subscriptionsByUser[userID]) == 0 {
		delete(h.subscriptionsByUser, userID)
	}
	if len(h.subscriptionsByUser) == 0 {
		h.stopListening()
	}
}
