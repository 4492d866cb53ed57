package caselog

// Label pairs a key of CaseCounts with the words that users see.
type Label struct {
	Key, Text string
}

// The labels of each breakdown, in display order.
var (
	AnesthesiaTypeLabels = []Label{
		{"general", "General"}, {"regional", "Regional"}, {"mac", "MAC"}, {"neuraxial", "Neuraxial"}, {"other", "Other"},
	}
	ASAClassLabels = []Label{{"1", "ASA 1"}, {"2", "ASA 2"}, {"3", "ASA 3"}, {"4", "ASA 4"}, {"5", "ASA 5"}, {"6", "ASA 6"}}
	AgeBandLabels  = []Label{
		{"under_4_weeks", "Under 4 weeks"}, {"weeks_4_to_3_months", "4 weeks to under 3 months"},
		{"months_3_to_2_years", "3 months to under 2 years"}, {"years_2", "2 years"}, {"years_3_to_11", "3 to 11"},
		{"years_12", "12 years"}, {"years_13_to_17", "13 to 17"}, {"years_18_to_64", "18 to 64"}, {"years_65_and_over", "65 and over"},
	}
	TechniqueLabels = []Label{
		{"spinal", "Spinal"}, {"epidural", "Epidural"}, {"peripheral_block", "Peripheral block"},
		{"arterial_line", "Arterial line"}, {"central_line", "Central line"},
	}
)
