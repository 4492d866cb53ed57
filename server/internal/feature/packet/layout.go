package packet

import (
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/pdf"
)

// Layout assigns page numbers to a packet's contents.
type Layout struct {
	PageCount int
	contents  Contents
	// cover is nil in the layout of a single item.
	cover *pdf.Canvas
	// itemPageNumbers holds each item's first page, or 0 when it has no attachment.
	itemPageNumbers []int
	placements      []placement
	bookmarks       []pdf.Bookmark
}

// placement is the run of pages that one attachment fills.
type placement struct {
	itemTitle       string
	attachment      db.Document
	firstPageNumber int
}

// ComputeLayout lays out the cover and index, whose length decides where the attachments start.
func ComputeLayout(contents Contents) Layout {
	cover := drawCover(contents)
	indexRows := drawIndex(cover, contents)
	drawRecordSections(cover, contents.RecordSections)
	layout := Layout{contents: contents, cover: cover, PageCount: cover.CountPages()}
	for _, item := range contents.Items {
		layout.appendItem(item)
	}
	drawPageNumbers(layout, indexRows)
	return layout
}

// ComputeItemLayout lays out the attachments of one item without a cover.
func ComputeItemLayout(contents Contents, item Item) Layout {
	contents.Items = []Item{item}
	layout := Layout{contents: contents}
	layout.appendItem(item)
	return layout
}

func (l *Layout) appendItem(item Item) {
	if len(item.Attachments) == 0 {
		l.itemPageNumbers = append(l.itemPageNumbers, 0)
		return
	}
	l.itemPageNumbers = append(l.itemPageNumbers, l.PageCount+1)
	bookmark := pdf.Bookmark{Title: item.Title, PageFrom: l.PageCount + 1}
	for _, attachment := range item.Attachments {
		l.placements = append(l.placements, placement{itemTitle: item.Title, attachment: attachment, firstPageNumber: l.PageCount + 1})
		if len(item.Attachments) > 1 {
			bookmark.Kids = append(bookmark.Kids, pdf.Bookmark{Title: attachment.Name, PageFrom: l.PageCount + 1})
		}
		l.PageCount += countAttachmentPages(attachment)
	}
	l.bookmarks = append(l.bookmarks, bookmark)
}
