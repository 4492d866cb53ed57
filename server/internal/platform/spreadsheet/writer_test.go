package spreadsheet_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/platform/spreadsheet"
)

func TestEncodeCSV_KeepsTextAsTextAndNumbersAsNumbers(t *testing.T) {
	for cell, expected := range map[string]string{
		"=1+1": "'=1+1", "+1+1": "'+1+1", "-1+1": "'-1+1", "@SUM(A1)": "'@SUM(A1)", "\t=1+1": "'\t=1+1",
		"-5.00": "-5.00", "José Peña": "José Peña", `Doe, "Jo"`: `"Doe, ""Jo"""`,
	} {
		actual, err := spreadsheet.EncodeCSV([]string{"Value"}, [][]string{{cell}})

		require.NoError(t, err)
		assert.Equal(t, "\uFEFFValue\r\n"+expected+"\r\n", string(actual))
	}
}
