// Package apiclient calls the API on behalf of tests, seeds and benchmarks.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"net/url"
)

// Object is a JSON request body.
type Object = map[string]any

// Upload is a multipart request body with one part called "file".
type Upload struct {
	FileName string
	Content  []byte
	Fields   map[string]string
}

// Client sends requests as one caller.
type Client struct {
	HTTP        *http.Client
	BaseURL     string
	AccessToken string
	// Header is added to every request.
	Header http.Header
}

// Response is a reply with its body read.
type Response struct {
	Status  int
	Header  http.Header
	Body    []byte
	Request *http.Request
}

// Send makes one request. body is nil, an Upload, url.Values, or a value to encode as JSON.
func (c Client) Send(ctx context.Context, method, path string, body any) (Response, error) {
	content, contentType, err := encodeBody(body)
	if err != nil {
		return Response{}, fmt.Errorf("encode body of %s %s: %w", method, path, err)
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(content))
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", contentType)
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}
	maps.Copy(request.Header, c.Header)
	response, err := c.HTTP.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	reply, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: reply, Request: response.Request}, err
}

// Call makes a request that must succeed and decodes its JSON reply, if it has one.
func Call[Reply any](ctx context.Context, client Client, method, path string, body any) (reply Reply, err error) {
	response, err := client.Send(ctx, method, path, body)
	if err == nil {
		err = response.CheckSuccess()
	}
	if err == nil && len(response.Body) > 0 {
		err = json.Unmarshal(response.Body, &reply)
	}
	return reply, err
}

// Download makes a GET that must succeed and returns its body.
func (c Client) Download(ctx context.Context, path string) ([]byte, error) {
	response, err := c.Send(ctx, http.MethodGet, path, nil)
	if err != nil {
		return nil, err
	}
	return response.Body, response.CheckSuccess()
}

// CheckSuccess returns an error unless the status is 2xx.
func (r Response) CheckSuccess() error {
	if r.Status >= http.StatusMultipleChoices {
		return fmt.Errorf("%s %s: status %d: %.500s", r.Request.Method, r.Request.URL.Path, r.Status, r.Body)
	}
	return nil
}

func encodeBody(body any) (content []byte, contentType string, err error) {
	switch body := body.(type) {
	case nil:
		return nil, "", nil
	case url.Values:
		return []byte(body.Encode()), "application/x-www-form-urlencoded", nil
	case Upload:
		return encodeUpload(body)
	default:
		content, err = json.Marshal(body)
		return content, "application/json", err
	}
}

func encodeUpload(upload Upload) (content []byte, contentType string, err error) {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	part, err := form.CreateFormFile("file", upload.FileName)
	if err != nil {
		return nil, "", err
	}
	_, err = part.Write(upload.Content)
	for name, value := range upload.Fields {
		err = errors.Join(err, form.WriteField(name, value))
	}
	err = errors.Join(err, form.Close())
	return buffer.Bytes(), form.FormDataContentType(), err
}
