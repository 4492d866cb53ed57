package config

// APNs holds the settings of Apple's push service. Without a key, iPhones schedule their reminders locally.
type APNs struct {
	// Key is the content of the .p8 file.
	Key    string `env:"KEY_FILE,file"`
	KeyID  string `env:"KEY_ID"`
	TeamID string `env:"TEAM_ID"`
	Topic  string `env:"TOPIC" envDefault:"app.capnora.mobile"`
	URL    string `env:"URL" envDefault:"https://api.push.apple.com"`
}

// FCM holds the settings of Google's push service. Without an account, Android phones schedule their reminders locally.
type FCM struct {
	// ServiceAccount is the content of the JSON key file.
	ServiceAccount string `env:"SERVICE_ACCOUNT_FILE,file"`
	URL            string `env:"URL" envDefault:"https://fcm.googleapis.com"`
}
