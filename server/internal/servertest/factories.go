package servertest

import (
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/feature/packet"
	"capnora.app/server/internal/feature/sharelink"
	"capnora.app/server/internal/servertest/apiclient"
)

// PutRecord sends fields to collectionPath/id, with updatedAt set to the current time unless given.
func (c *Client) PutRecord(collectionPath string, id uuid.UUID, fields Object) Response {
	return c.Put(collectionPath+"/"+id.String(), lo.Assign(Object{"updatedAt": c.server.Clock.Now()}, fields))
}

// PutCredential writes an ACLS certification with the given fields overridden.
func (c *Client) PutCredential(id uuid.UUID, overrides Object) Response {
	return c.PutRecord("/credentials", id, lo.Assign(Object{"category": "certification", "title": "ACLS"}, overrides))
}

// CreateCredential is PutCredential for a new id.
func (c *Client) CreateCredential(overrides Object) credential.Credential {
	return Decode[credential.Credential](c.PutCredential(uuid.New(), overrides))
}

// UploadDocument uploads a file. It stays pending until Server.RunJobs.
func (c *Client) UploadDocument(name string, content []byte) document.Document {
	return Decode[document.Document](c.Post("/files", apiclient.Upload{FileName: name, Content: content}))
}

// CreatePacket creates an empty packet with the given fields overridden.
func (c *Client) CreatePacket(overrides Object) packet.Packet {
	return Decode[packet.Packet](c.PutRecord("/packets", uuid.New(), lo.Assign(Object{"name": "Mercy Regional packet"}, overrides)))
}

// CreateShareLink creates a 7-day link and returns its id and the path of its page.
func (c *Client) CreateShareLink(packetID uuid.UUID, overrides Object) (linkID uuid.UUID, pagePath string) {
	body := lo.Assign(Object{"expiresInDays": 7}, overrides)
	link := Decode[sharelink.CreatedShareLink](c.Post("/packets/"+packetID.String()+"/share-links", body))
	return link.ID, strings.TrimPrefix(link.URL, c.server.Config.PublicURL)
}
