package converter

import (
	"context"
	"errors"

	"capnora.app/server/internal/platform/spreadsheet"
)

// SpreadsheetRequest holds the arguments of spreadsheet.ReadTable.
type SpreadsheetRequest struct {
	Content   []byte
	SheetName string
}

// SpreadsheetReply carries a ReadError as a value, since net/rpc reduces an error to its text.
type SpreadsheetReply struct {
	Table   spreadsheet.Table
	Failure *spreadsheet.ReadError
}

// ReadSpreadsheet runs spreadsheet.ReadTable in a child. A bad file is a *spreadsheet.ReadError.
func (p *Pool) ReadSpreadsheet(ctx context.Context, request SpreadsheetRequest) (spreadsheet.Table, error) {
	var reply SpreadsheetReply
	err := p.call(ctx, "ReadSpreadsheet", request, &reply)
	switch {
	case IsFileError(err):
		return spreadsheet.Table{}, &spreadsheet.ReadError{Cause: spreadsheet.CauseTooComplex}
	case reply.Failure != nil:
		return spreadsheet.Table{}, reply.Failure
	default:
		return reply.Table, err
	}
}

// ReadSpreadsheet is the child's side of Pool.ReadSpreadsheet.
func (s *Service) ReadSpreadsheet(request SpreadsheetRequest, reply *SpreadsheetReply) (err error) {
	reply.Table, err = spreadsheet.ReadTable(request.Content, request.SheetName)
	if errors.As(err, &reply.Failure) {
		return nil
	}
	return err
}
