// Package apitypes owns the types that api/common.yaml shares between features, and their labels for users.
package apitypes

// StateNames maps each StateCode to its name.
var StateNames = map[StateCode]string{
	"AL": "Alabama", "AK": "Alaska", "AS": "American Samoa", "AZ": "Arizona", "AR": "Arkansas", "CA": "California",
	"CO": "Colorado", "CT": "Connecticut", "DE": "Delaware", "DC": "District of Columbia", "FL": "Florida",
	"GA": "Georgia", "GU": "Guam", "HI": "Hawaii", "ID": "Idaho", "IL": "Illinois", "IN": "Indiana", "IA": "Iowa",
	"KS": "Kansas", "KY": "Kentucky", "LA": "Louisiana", "ME": "Maine", "MD": "Maryland", "MA": "Massachusetts",
	"MI": "Michigan", "MN": "Minnesota", "MS": "Mississippi", "MO": "Missouri", "MT": "Montana", "NE": "Nebraska",
	"NV": "Nevada", "NH": "New Hampshire", "NJ": "New Jersey", "NM": "New Mexico", "NY": "New York",
	"NC": "North Carolina", "ND": "North Dakota", "MP": "Northern Mariana Islands", "OH": "Ohio", "OK": "Oklahoma",
	"OR": "Oregon", "PA": "Pennsylvania", "PR": "Puerto Rico", "RI": "Rhode Island", "SC": "South Carolina",
	"SD": "South Dakota", "TN": "Tennessee", "TX": "Texas", "VI": "US Virgin Islands", "UT": "Utah", "VT": "Vermont",
	"VA": "Virginia", "WA": "Washington", "WV": "West Virginia", "WI": "Wisconsin", "WY": "Wyoming",
}

// ProfessionLabels maps a profession to the words that follow a clinician's name. "other" has none.
var ProfessionLabels = map[Profession]string{
	ProfessionCrna: "CRNA", ProfessionAnesthesiologist: "Anesthesiologist", ProfessionCaa: "CAA",
	ProfessionSrna: "SRNA", ProfessionResident: "Resident",
}

// StatusLabels maps a credential status to the word on its chip.
var StatusLabels = map[CredentialStatus]string{
	CredentialStatusValid: "Valid", CredentialStatusExpiring: "Expiring", CredentialStatusExpired: "Expired",
}
