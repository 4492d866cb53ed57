package seed

import (
	"github.com/google/uuid"

	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/localapp"
)

func (s *seeder) createProfessionalRecords() {
	provider, trainee := s.accounts[providerEmail], s.accounts[traineeEmail]
	s.createCases(provider, "Primary", 186)
	s.createProviderCareer(provider)
	s.createCredits(provider)
	s.createExpenses(provider)
	s.createCases(trainee, "Supervised", 412)
	s.createTraineeCareer(trainee)
}

func (s *seeder) createRecords(account localapp.Account, collectionPath string, records []apiclient.Object) {
	for _, fields := range records {
		s.putRecord(account, collectionPath, uuid.New(), fields)
	}
}

func (s *seeder) createProviderCareer(account localapp.Account) {
	getDate := s.today.AddDays
	s.putRecord(account, "/resumes", uuid.New(), apiclient.Object{
		"headline": "Nurse anesthetist in cardiac, obstetric and regional anesthesia", "phone": "(512) 555-0142", "location": "Austin, TX",
		"summary": "CRNA with five years of independent and care-team practice in trauma centers and critical-access hospitals. Licensed in three states, and at ease with high-acuity cases and solo call.",
		"skills":  "Ultrasound-guided regional anesthesia\nDifficult airway management\nArterial and central line placement\nObstetric anesthesia",
	})
	s.createRecords(account, "/work-history", []apiclient.Object{
		{"title": "Staff CRNA", "employer": "Lakeside Anesthesia", "start": getDate(-1160), "notes": "About 750 anesthetics a year across cardiac, obstetric and orthopedic rooms\nStarted the regional block service for joint replacement\nPreceptor for student nurse anesthetists"},
		{"title": "CRNA", "employer": "High Plains Medical Center", "start": getDate(-1980), "end": getDate(-1228), "notes": "Sole anesthesia provider on call at a 25-bed hospital"},
		{"title": "Board exam and licensing", "isBreak": true, "start": getDate(-2065), "end": getDate(-1981)},
		{"title": "Registered nurse, cardiac ICU", "employer": "St. Brendan Hospital", "start": getDate(-4590), "end": getDate(-3170)},
	})
	s.createRecords(account, "/education", []apiclient.Object{
		{"degree": "DNP, Nurse Anesthesia", "institution": "Riverbend University", "start": getDate(-3160), "end": getDate(-2066), "notes": "Project: opioid-sparing pathways in bariatric surgery"},
		{"degree": "BSN", "institution": "Hill Country College", "start": getDate(-5980), "end": getDate(-4615)},
	})
}

func (s *seeder) createTraineeCareer(account localapp.Account) {
	getDate := s.today.AddDays
	s.putRecord(account, "/resumes", uuid.New(), apiclient.Object{
		"headline": "Third-year student nurse anesthetist", "location": "San Antonio, TX",
		"summary": "Former trauma ICU nurse, looking for a first CRNA position with a broad case mix and regional practice.",
	})
	s.putRecord(account, "/work-history", uuid.New(), apiclient.Object{
		"title": "Registered nurse, trauma ICU", "employer": "Mercy Regional", "start": getDate(-2020), "end": getDate(-790),
	})
	s.putRecord(account, "/education", uuid.New(), apiclient.Object{
		"degree": "DNP, Nurse Anesthesia", "institution": "Riverbend University", "start": getDate(-770), "end": getDate(335),
	})
	s.createRecords(account, "/milestones", []apiclient.Object{
		{"title": "Airway simulation check-off", "dueOn": getDate(-300), "doneOn": getDate(-304)},
		{"title": "DNP project proposal", "dueOn": getDate(-120), "doneOn": getDate(-122)},
		{"title": "Obstetric rotation", "dueOn": getDate(-25), "doneOn": getDate(-25)},
		{"title": "Semester self-evaluation", "dueOn": getDate(-3)},
		{"title": "Take the SEE", "dueOn": getDate(19)},
		{"title": "Defend DNP project", "dueOn": getDate(210)},
	})
}

func (s *seeder) createCredits(account localapp.Account) {
	getDate := s.today.AddDays
	s.createRecords(account, "/credentials", []apiclient.Object{
		{"category": "ceu", "title": "Regional anesthesia workshop", "creditType": "class_a", "ceuHours": 14.5, "issuedOn": getDate(-58)},
		{"category": "ceu", "title": "Clinical precepting", "creditType": "class_b", "ceuHours": 12, "issuedOn": getDate(-110)},
		{"category": "ceu", "title": "Annual state conference", "creditType": "class_a", "ceuHours": 20, "issuedOn": getDate(-260)},
		{"category": "ceu", "title": "Pharmacology update", "creditType": "class_a", "ceuHours": 6, "issuedOn": getDate(-640)},
	})
}

func (s *seeder) createExpenses(account localapp.Account) {
	getDate := s.today.AddDays
	s.createRecords(account, "/expenses", []apiclient.Object{
		{"date": getDate(0), "kind": "mileage", "miles": 120, "ratePerMileCents": 72.5, "destination": "Mercy Regional", "purpose": "Locum shift", "taxCategory": "Car", "reimbursable": true},
		{"date": getDate(-2), "kind": "expense", "amountCents": 2840, "purpose": "Dinner on call", "taxCategory": "Meals"},
		{"date": getDate(-4), "kind": "expense", "amountCents": 64500, "purpose": "Association dues", "taxCategory": "Dues"},
		{"date": getDate(-5), "kind": "expense", "amountCents": 31800, "purpose": "Hotel, 2 nights", "taxCategory": "Travel", "reimbursed": true},
		{"date": getDate(-6), "kind": "expense", "amountCents": 19500, "purpose": "ACLS course", "taxCategory": "Education"},
		{"date": getDate(-22), "kind": "mileage", "miles": 212.4, "ratePerMileCents": 72.5, "destination": "High Plains", "purpose": "Weekend call", "taxCategory": "Car", "reimbursable": true},
		{"date": getDate(-58), "kind": "expense", "amountCents": 89500, "purpose": "Regional workshop", "taxCategory": "Education"},
		{"date": getDate(-101), "kind": "expense", "amountCents": 16000, "purpose": "License renewal", "taxCategory": "Licenses and fees"},
		{"date": getDate(-193), "kind": "expense", "amountCents": 486000, "purpose": "Malpractice premium", "taxCategory": "Insurance"},
	})
}
