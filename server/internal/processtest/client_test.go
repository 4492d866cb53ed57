package processtest

import (
	"bufio"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/servertest/apiclient"
)

// noResponse is the status of a request whose connection failed.
const noResponse = 0

// client is one caller of one server.
type client struct {
	apiclient.Client
	t *testing.T
}

type identifiedRecord struct{ ID uuid.UUID }

// partialUpload is a request of which the server has received the first half.
type partialUpload struct {
	sendRemainder func()
	status        <-chan int
}

// getStatus never fails the test, so any goroutine may call it.
func (c client) getStatus(method, path string, body any) int {
	response, err := c.Send(c.t.Context(), method, path, body)
	return lo.Ternary(err == nil, response.Status, noResponse)
}

func callAPI[Reply any](c client, method, path string, body any) Reply {
	c.t.Helper()
	reply, err := apiclient.Call[Reply](c.t.Context(), c.Client, method, path, body)
	require.NoError(c.t, err)
	return reply
}

func (c client) downloadFile(path string) []byte {
	c.t.Helper()
	content, err := c.Download(c.t.Context(), path)
	require.NoError(c.t, err)
	return content
}

func (c client) listIDs(collectionPath string) []uuid.UUID {
	page := callAPI[struct{ Items []identifiedRecord }](c, http.MethodGet, collectionPath, nil)
	return lo.Map(page.Items, func(item identifiedRecord, _ int) uuid.UUID { return item.ID })
}

func (c client) putCredential(id uuid.UUID, overrides apiclient.Object) (status int) {
	fields := apiclient.Object{"category": "certification", "title": "ACLS", "updatedAt": time.Now()}
	return c.getStatus(http.MethodPut, "/credentials/"+id.String(), lo.Assign(fields, overrides))
}

func (c client) requestCode(email string) {
	callAPI[any](c, http.MethodPost, "/auth/code/request", apiclient.Object{"email": email})
}

func (c client) uploadDocument(content []byte) uuid.UUID {
	return callAPI[identifiedRecord](c, http.MethodPost, "/files", buildUpload(content)).ID
}

func (c client) startUpload(upload apiclient.Upload) (status <-chan int) {
	return lo.Async(func() int { return c.getStatus(http.MethodPost, "/files", upload) })
}

// startPartialUpload returns once the server is writing the file to disk.
func (d *deployment) startPartialUpload(c client, content []byte) partialUpload {
	reader, writer := io.Pipe()
	form := multipart.NewWriter(writer)
	request := c.buildRequest(http.MethodPost, "/files", reader)
	request.Header.Set("Content-Type", form.FormDataContentType())
	status := lo.Async(func() int {
		response, err := c.HTTP.Do(request)
		if err != nil {
			return noResponse
		}
		defer response.Body.Close()
		return response.StatusCode
	})
	d.t.Cleanup(func() { writer.CloseWithError(io.ErrUnexpectedEOF) })
	part := lo.Must(form.CreateFormFile("file", "scan.pdf"))
	lo.Must(part.Write(content[:len(content)/2]))
	waitUntil(d.t, "a partial file exists", func() bool { return len(d.listStoredFiles("*.partial")) > 0 })
	return partialUpload{status: status, sendRemainder: func() {
		_, err := part.Write(content[len(content)/2:])
		require.NoError(d.t, errors.Join(err, form.Close(), writer.Close()))
	}}
}

// subscribeToEvents returns a function that waits for the next topic, and returns "" when the server ends the stream.
func (c client) subscribeToEvents() (readTopic func() string) {
	response, err := c.HTTP.Do(c.buildRequest(http.MethodGet, "/events", nil))
	require.NoError(c.t, err)
	c.t.Cleanup(func() { response.Body.Close() })
	lines := bufio.NewScanner(response.Body)
	readTopic = func() string {
		for lines.Scan() {
			if topic, isEvent := strings.CutPrefix(lines.Text(), "data: "); isEvent {
				return topic
			}
		}
		require.NoError(c.t, lines.Err())
		return ""
	}
	require.Equal(c.t, "all", readTopic())
	return readTopic
}

func (c client) buildRequest(method, path string, body io.Reader) *http.Request {
	request := lo.Must(http.NewRequestWithContext(c.t.Context(), method, c.BaseURL+path, body))
	request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	return request
}
