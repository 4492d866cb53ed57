// Package mailtest provides the mail.Sender of tests and development.
package mailtest

import (
	"context"
	"slices"
	"sync"

	"github.com/samber/lo"

	"capnora.app/server/internal/platform/mail"
)

// InMemoryMailbox keeps messages instead of delivering them.
type InMemoryMailbox struct {
	// OnMessage, if set, is called for each message.
	OnMessage func(message mail.Message)

	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Sender.
func (m *InMemoryMailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	if m.OnMessage != nil {
		m.OnMessage(message)
	}
	return nil
}

// ListMessages returns every message, newest first.
func (m *InMemoryMailbox) ListMessages() []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := slices.Clone(m.messages)
	slices.Reverse(messages)
	return messages
}

// FindLatestCode returns the code of the newest message that has one, or "".
// Jobs run concurrently, so a message without a code can arrive after it.
func (m *InMemoryMailbox) FindLatestCode() string {
	message, _ := lo.Find(m.ListMessages(), func(message mail.Message) bool { return message.Code != "" })
	return message.Code
}
