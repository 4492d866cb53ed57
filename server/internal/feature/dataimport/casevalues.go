package dataimport

import (
	"regexp"
	"slices"

	"github.com/samber/lo"

	"capnora.app/server/internal/feature/caselog"
	"capnora.app/server/internal/platform/text"
)

var (
	anesthesiaTypes = newVocabulary(map[caselog.AnesthesiaType]string{
		"general":   "general|general anesthesia|ga|gen|geta|tiva|general ett|general lma|ga ett|ga lma|general endotracheal",
		"regional":  "regional|regional anesthesia|block|nerve block|peripheral block|peripheral nerve block|pnb",
		"mac":       "mac|monitored anesthesia care|sedation|mac sedation",
		"neuraxial": "neuraxial|spinal|sab|epidural|labor epidural|cse|combined spinal epidural|caudal",
		"other":     "other|local",
	})
	techniques = newVocabulary(map[caselog.Technique]string{
		"spinal":           "spinal|sab",
		"epidural":         "epidural|labor epidural",
		"peripheral_block": "peripheral block|peripheral nerve block|nerve block|block|pnb",
		"arterial_line":    "arterial line|art line|a line|aline",
		"central_line":     "central line|cvc|cvl|central venous catheter",
	})
	booleans   = newVocabulary(map[bool]string{true: "yes|y|true|1|x|e|emergency|emergent", false: "no|n|false|0|elective"})
	asaClasses = newVocabulary(map[int]string{1: "1|i", 2: "2|ii", 3: "3|iii", 4: "4|iv", 5: "5|v", 6: "6|vi"})

	asaPattern           = regexp.MustCompile(`^(?:asa ?)?(?:class |ps ?)?(\d|[iv]+)(?: 0+)? ?(e)?$`)
	listSeparatorPattern = regexp.MustCompile(`(?i)[;,/+&]| and | with `)
)

func readASAClass(reader *cellReader) (asaClass int, isEmergency bool) {
	if match := asaPattern.FindStringSubmatch(text.FoldWords(reader.getCell("asaClass").Text)); match != nil && asaClasses[match[1]] > 0 {
		return asaClasses[match[1]], match[2] != ""
	}
	reader.rejectField("asaClass", "isn’t an ASA class from 1 to 6.")
	return 0, false
}

// readAnesthesiaType returns the primary type. In a combination, such as "Epidural + General", it is general
// anesthesia if that is listed, and otherwise the first.
func readAnesthesiaType(reader *cellReader) caselog.AnesthesiaType {
	listedTypes := lo.Map(splitList(reader.getCell("anesthesiaType").Text), func(words string, _ int) caselog.AnesthesiaType {
		return anesthesiaTypes[words]
	})
	switch {
	case len(listedTypes) < 2 || slices.Contains(listedTypes, ""):
		return anesthesiaTypes.readValue(reader, "anesthesiaType", "General, Regional, MAC, Neuraxial or Other")
	case slices.Contains(listedTypes, caselog.AnesthesiaTypeGeneral):
		return caselog.AnesthesiaTypeGeneral
	default:
		return listedTypes[0]
	}
}

// readTechniques includes those that the file gives as the anesthesia type, such as "Spinal".
func readTechniques(reader *cellReader) []caselog.Technique {
	var found []caselog.Technique
	for _, words := range splitList(reader.getCell("anesthesiaType").Text) {
		found = append(found, findTechniques(words)...)
	}
	for _, words := range splitList(reader.getCell("techniques").Text) {
		if len(findTechniques(words)) == 0 && words != "none" {
			reader.rejectField("techniques", "can list only spinal, epidural, peripheral block, arterial line and central line.")
		}
		found = append(found, findTechniques(words)...)
	}
	return lo.Uniq(found)
}

func findTechniques(words string) []caselog.Technique {
	if words == "cse" || words == "combined spinal epidural" {
		return []caselog.Technique{caselog.TechniqueSpinal, caselog.TechniqueEpidural}
	}
	return lo.Compact([]caselog.Technique{techniques[words]})
}

// splitList returns the folded words of each item.
func splitList(list string) []string {
	return lo.Compact(lo.Map(listSeparatorPattern.Split(list, -1), func(item string, _ int) string { return text.FoldWords(item) }))
}
