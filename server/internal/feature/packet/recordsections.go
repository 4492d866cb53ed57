package packet

import (
	"context"
	"slices"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/career"
	"capnora.app/server/internal/feature/caselog"
	"capnora.app/server/internal/platform/pdf"
)

// recordValueWidth fits the longest period, in points.
const recordValueWidth = 170

// RecordSection is a part of the owner's professional record. The public page and the PDF print the same rows.
type RecordSection struct {
	Title string
	Rows  []RecordRow
}

// RecordRow is a title with optional lines under it and an optional value beside it.
type RecordRow struct {
	Title, Subtitle, Details, Value string
}

// addRecordSections reads the selected sections from the owner's current records.
func (c *Contents) addRecordSections(ctx context.Context, queries *db.Queries, packet db.PacketRecord) error {
	selected, err := listPrintableSections(ctx, queries, packet)
	if err != nil {
		return err
	}
	if len(lo.Without(selected, PacketSectionCaseTotals)) > 0 {
		history, err := career.LoadCareer(ctx, queries, c.Owner.ID)
		if err != nil {
			return err
		}
		c.addCareerSections(history, selected)
	}
	if slices.Contains(selected, PacketSectionCaseTotals) {
		cases, err := queries.ListAllCaseLogs(ctx, c.Owner.ID)
		if err != nil {
			return err
		}
		for _, row := range cases {
			c.UpdatedAt = lo.Latest(c.UpdatedAt, row.UpdatedAt)
		}
		c.addRecordSection("Case totals", buildCaseTotalRows(caselog.ComputeTotals(cases)))
	}
	return nil
}

func (c *Contents) addCareerSections(history career.Career, selected []PacketSection) {
	if slices.Contains(selected, PacketSectionSummary) {
		resume := lo.FromPtr(history.Resume)
		c.UpdatedAt = lo.Latest(c.UpdatedAt, resume.UpdatedAt)
		c.addRecordSection("Professional summary", buildSummaryRows(resume))
	}
	if slices.Contains(selected, PacketSectionWorkHistory) {
		var rows []RecordRow
		for _, entry := range history.WorkHistory {
			c.UpdatedAt = lo.Latest(c.UpdatedAt, entry.UpdatedAt)
			rows = append(rows, buildWorkRow(entry, c.Today))
		}
		c.addRecordSection("Work history", rows)
	}
	if slices.Contains(selected, PacketSectionEducation) {
		var rows []RecordRow
		for _, entry := range history.Education {
			c.UpdatedAt = lo.Latest(c.UpdatedAt, entry.UpdatedAt)
			rows = append(rows, buildEducationRow(entry, c.Today))
		}
		c.addRecordSection("Education", rows)
	}
}

// addRecordSection keeps a section without rows, since nothing that the sender chose is dropped silently.
func (c *Contents) addRecordSection(title string, rows []RecordRow) {
	if len(rows) == 0 {
		rows = []RecordRow{{Details: "Nothing recorded yet."}}
	}
	c.RecordSections = append(c.RecordSections, RecordSection{Title: title, Rows: rows})
}

func drawRecordSections(canvas *pdf.Canvas, sections []RecordSection) {
	for _, current := range sections {
		canvas.AddHeading(current.Title)
		for _, row := range current.Rows {
			paragraphs := []pdf.Text{pdf.StrongStyle.Apply(row.Title), pdf.BodyStyle.Apply(row.Subtitle), pdf.CaptionStyle.Apply(row.Details)}
			if row.Value == "" {
				canvas.AddRow(pdf.NewCell(pdf.ContentWidth, paragraphs...))
				continue
			}
			value := pdf.Cell{Width: recordValueWidth, Paragraphs: []pdf.Text{pdf.BodyStyle.Apply(row.Value)}, IsRightAligned: true}
			canvas.AddRow(pdf.NewCell(pdf.ContentWidth-recordValueWidth, paragraphs...), value)
		}
	}
}

// convertStrings converts between a column's text values and the contract's enum.
func convertStrings[To, From ~string](values []From) []To {
	return lo.Map(values, func(value From, _ int) To { return To(value) })
}
