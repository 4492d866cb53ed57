package samplefile

import (
	"fmt"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"
)

// FormattedCell is a workbook value with a number format, such as "dd/mm/yyyy".
type FormattedCell struct {
	Value  any
	Format string
}

// BuildWorkbook returns an XLSX file whose sheets are called Sheet1, Sheet2 and so on.
func BuildWorkbook(sheets ...[][]any) []byte {
	workbook := excelize.NewFile()
	for sheetIndex, rows := range sheets {
		name := fmt.Sprintf("Sheet%d", sheetIndex+1)
		lo.Must(workbook.NewSheet(name))
		writer := lo.Must(workbook.NewStreamWriter(name))
		for rowIndex, row := range rows {
			lo.Must0(writer.SetRow(fmt.Sprintf("A%d", rowIndex+1), lo.Map(row, func(value any, _ int) any {
				if cell, isFormatted := value.(FormattedCell); isFormatted {
					return excelize.Cell{Value: cell.Value, StyleID: lo.Must(workbook.NewStyle(&excelize.Style{CustomNumFmt: &cell.Format}))}
				}
				return value
			})))
		}
		lo.Must0(writer.Flush())
	}
	content := lo.Must(workbook.WriteToBuffer()).Bytes()
	lo.Must0(workbook.Close())
	return content
}
