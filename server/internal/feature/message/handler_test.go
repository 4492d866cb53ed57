package message_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/message"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

const password = "correct horse"

type object = servertest.Object

type fixture struct {
	servertest.Organization
	server           *servertest.Server
	member           servertest.Member
	conversationPath string
}

func startConversation(t *testing.T) fixture {
	server := servertest.Start(t)
	organization := server.CreateOrganization(nil)
	member := organization.AddUser(server.CreateUserWith(servertest.Profile{Password: password}))
	return fixture{organization, server, member, "/conversations/" + member.ID.String()}
}

func (f fixture) sendText(sender *servertest.Client, body string) uuid.UUID {
	id := uuid.New()
	sender.Post(f.conversationPath+"/messages", object{"id": id, "body": body}).RequireSuccess()
	return id
}

// sendDocument returns the attachment's path below the conversation.
func (f fixture) sendDocument(sender *servertest.Client, content []byte) string {
	uploaded := sender.UploadDocument("Evaluation", content)
	sender.Post(f.conversationPath+"/messages", object{"id": uuid.New(), "body": "", "documentId": uploaded.ID}).RequireSuccess()
	f.server.RunJobs()
	return "/files/" + uploaded.ID.String()
}

func (f fixture) listMessages(caller *servertest.Client) []message.Message {
	return servertest.DecodeItems[message.Message](caller.Get(f.conversationPath + "/messages"))
}

func (f fixture) sendAnnouncement(id uuid.UUID, memberIDs ...uuid.UUID) servertest.Response {
	return f.Admin.Post(f.Path+"/announcements", object{"memberIds": memberIDs, "message": object{"id": id, "body": "Parking moves on Monday."}})
}

func countUnread(caller *servertest.Client, query string) int {
	return servertest.Decode[message.UnreadMessageCount](caller.Get("/unread-message-count" + query)).UnreadCount
}

func TestSend_ReachesEveryAdmin(t *testing.T) {
	f := startConversation(t)

	f.sendText(f.member.Client, "When is orientation?")

	actual := f.listMessages(f.AddAdmin().Client)[0]
	assert.Equal(t, "When is orientation?", actual.Body)
	assert.Equal(t, "Dana Whitfield", actual.SenderName)
	assert.False(t, actual.IsOutgoing)
}

func TestSend_StoresARepeatedMessageOnce(t *testing.T) {
	f := startConversation(t)
	id := f.sendText(f.Admin, "Welcome")

	f.Admin.Post(f.conversationPath+"/messages", object{"id": id, "body": "Welcome"}).RequireSuccess()

	assert.Len(t, f.listMessages(f.member.Client), 1)
}

func TestSend_RefusesAnEmptyMessage(t *testing.T) {
	f := startConversation(t)

	f.member.Post(f.conversationPath+"/messages", object{"id": uuid.New(), "body": " \n"}).AssertFieldError("body")
}

func TestSend_RefusesAnotherUsersDocument(t *testing.T) {
	f := startConversation(t)
	uploaded := f.member.UploadDocument("Private", samplefile.BuildPDF("Private", 1))

	f.Admin.Post(f.conversationPath+"/messages", object{"id": uuid.New(), "body": "", "documentId": uploaded.ID}).AssertNotFound()
}

func TestSend_NotifiesOnceForABurstAndOmitsTheText(t *testing.T) {
	f := startConversation(t)

	f.sendText(f.Admin, "Confidential first")
	f.sendText(f.Admin, "Confidential second")

	notifications := f.server.DumpTable("notifications")
	assert.Equal(t, 1, strings.Count(notifications, "New message from Lakeside Anesthesia"))
	assert.NotContains(t, notifications, "Confidential")
}

func TestConversation_IsHiddenFromEveryoneElse(t *testing.T) {
	f := startConversation(t)
	id := f.sendText(f.Admin, "Welcome")

	for _, outsider := range []*servertest.Client{f.AddMember().Client, f.server.CreateOrganization(nil).Admin} {
		outsider.Get(f.conversationPath).AssertNotFound()
		outsider.Get(f.conversationPath + "/messages").AssertNotFound()
		outsider.Post(f.conversationPath+"/messages", object{"id": uuid.New(), "body": "Hello"}).AssertNotFound()
		outsider.Post(f.conversationPath+"/read", object{"lastMessageId": id}).AssertNotFound()
		outsider.Get("/conversations?organizationId=" + f.ID.String()).AssertNotFound()
		outsider.Get("/unread-message-count?organizationId=" + f.ID.String()).AssertNotFound()
	}
}

func TestRead_LeavesLaterMessagesUnread(t *testing.T) {
	f := startConversation(t)
	firstID := f.sendText(f.Admin, "First")
	f.sendText(f.Admin, "Second")

	f.member.Post(f.conversationPath+"/read", object{"lastMessageId": firstID}).RequireSuccess()

	actual := f.listMessages(f.Admin)
	assert.Nil(t, actual[0].ReadAt)
	assert.Equal(t, &servertest.StartTime, actual[1].ReadAt)
}

func TestRead_DoesNotMarkTheCallersOwnMessages(t *testing.T) {
	f := startConversation(t)
	id := f.sendText(f.member.Client, "Hello")

	f.member.Post(f.conversationPath+"/read", object{"lastMessageId": id}).RequireSuccess()

	assert.Equal(t, 1, countUnread(f.Admin, "?organizationId="+f.ID.String()))
}

func TestRead_ClearsTheConversationsNotification(t *testing.T) {
	f := startConversation(t)

	f.member.Post(f.conversationPath+"/read", object{"lastMessageId": f.sendText(f.Admin, "Welcome")}).RequireSuccess()

	assert.NotContains(t, string(f.member.Get("/notifications?unreadOnly=true").RequireSuccess()), "New message")
}

func TestListConversations_PagesByTheLatestMessage(t *testing.T) {
	f := startConversation(t)
	other := f.AddMember()
	f.sendAnnouncement(uuid.New(), f.member.ID, other.ID).RequireSuccess()
	f.sendText(f.member.Client, "Which lot?")
	listPath := "/conversations?limit=1&organizationId=" + f.ID.String()

	firstPage := servertest.Decode[message.ListConversations200JSONResponse](f.Admin.Get(listPath))
	secondPage := servertest.DecodeItems[message.Conversation](f.Admin.Get(listPath + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, &message.MessagePreview{Text: "Which lot?", SenderID: &f.member.User.ID, SentAt: servertest.StartTime, UnreadCount: 1}, firstPage.Items[0].LastMessage)
	assert.Equal(t, other.ID, secondPage[0].ID)
}

func TestListConversations_LetsAMemberWriteFirst(t *testing.T) {
	f := startConversation(t)

	actual := servertest.DecodeItems[message.Conversation](f.member.Get("/conversations"))

	assert.Equal(t, []message.Conversation{{ID: f.member.ID, Title: "Lakeside Anesthesia", IsOwn: true}}, actual)
}

func TestAttachment_OpensForTheOtherSide(t *testing.T) {
	f := startConversation(t)

	filePath := f.sendDocument(f.Admin, samplefile.BuildPDF("Rotation handbook", 1))

	assert.Contains(t, servertest.ExtractPageTexts(t, f.member.Get(f.conversationPath+filePath+"/download").RequireSuccess())[0], "Rotation handbook")
}

func TestAttachment_IsHiddenFromAnotherMember(t *testing.T) {
	f := startConversation(t)
	filePath, other := f.sendDocument(f.Admin, samplefile.BuildPDF("Evaluation", 1)), f.AddMember()

	for _, suffix := range []string{"/download", "/thumbnail", "/pages/1"} {
		other.Get(f.conversationPath + filePath + suffix).AssertNotFound()
		other.Get("/conversations/" + other.ID.String() + filePath + suffix).AssertNotFound()
	}
}

func TestAttachment_OfAPhotoArrivesAsItsRendition(t *testing.T) {
	f := startConversation(t)

	filePath := f.sendDocument(f.member.Client, samplefile.AddEXIF(samplefile.BuildPhoto(400, 300), 1))

	assert.Equal(t, "application/pdf", f.Admin.Get(f.conversationPath+filePath+"/download").Header.Get("Content-Type"))
}

func TestAttachment_IsHiddenOnceTheMemberLeaves(t *testing.T) {
	f := startConversation(t)
	filePath := f.sendDocument(f.member.Client, samplefile.BuildPDF("Evaluation", 1))

	f.member.Delete(f.member.MembershipPath).RequireSuccess()

	f.Admin.Get(f.conversationPath + filePath + "/download").AssertNotFound()
}

func TestAttachment_IsListedAmongItsDocumentsReferences(t *testing.T) {
	f := startConversation(t)

	filePath := f.sendDocument(f.member.Client, samplefile.BuildPDF("Evaluation", 1))

	assert.Contains(t, string(f.member.Get(filePath+"/references").RequireSuccess()), `"kind":"message"`)
}

func TestAttachment_IsMarkedAsDeletedWithItsDocument(t *testing.T) {
	f := startConversation(t)

	f.member.Delete(f.sendDocument(f.member.Client, samplefile.BuildPDF("Evaluation", 1))).RequireSuccess()

	assert.True(t, f.listMessages(f.Admin)[0].IsDocumentDeleted)
}

func TestAnnouncement_ReachesEachChosenMemberOnce(t *testing.T) {
	f := startConversation(t)
	chosen, omitted, id := f.AddMember(), f.AddMember(), uuid.New()

	f.sendAnnouncement(id, f.member.ID, chosen.ID).RequireSuccess()
	f.sendAnnouncement(id, f.member.ID, chosen.ID).RequireSuccess()

	assert.Equal(t, []int{1, 1, 0}, []int{countUnread(f.member.Client, ""), countUnread(chosen.Client, ""), countUnread(omitted.Client, "")})
}

func TestAnnouncement_RefusesAnotherOrganizationsMember(t *testing.T) {
	f := startConversation(t)

	f.sendAnnouncement(uuid.New(), f.server.CreateOrganization(nil).AddMember().ID).AssertNotFound()
}

func TestAnnouncement_RefusesAnInvitee(t *testing.T) {
	f := startConversation(t)

	f.sendAnnouncement(uuid.New(), f.InviteUser(f.server.CreateUser(), "member").ID).AssertFieldError("memberIds")
}

func TestPurge_RemovesTheMembersConversation(t *testing.T) {
	f := startConversation(t)
	f.sendText(f.Admin, "Welcome")
	f.sendDocument(f.member.Client, samplefile.BuildPDF("Evaluation", 1))

	f.member.Send(http.MethodDelete, "/me", object{"password": password}).RequireSuccess()
	f.server.Clock.Advance(30 * 24 * time.Hour)
	f.server.RunPeriodicJobs()

	assert.Equal(t, "[]", f.server.DumpTable("messages"))
}
