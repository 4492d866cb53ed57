package app

import (
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/feature/application"
	"capnora.app/server/internal/feature/auth"
	"capnora.app/server/internal/feature/career"
	"capnora.app/server/internal/feature/caselog"
	"capnora.app/server/internal/feature/catalog"
	"capnora.app/server/internal/feature/certificate"
	"capnora.app/server/internal/feature/compliance"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/feature/dataimport"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/feature/expense"
	"capnora.app/server/internal/feature/form"
	"capnora.app/server/internal/feature/health"
	"capnora.app/server/internal/feature/live"
	"capnora.app/server/internal/feature/memberrecord"
	"capnora.app/server/internal/feature/memberrequest"
	"capnora.app/server/internal/feature/message"
	"capnora.app/server/internal/feature/milestone"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/feature/onboarding"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/feature/packet"
	"capnora.app/server/internal/feature/ratelimit"
	"capnora.app/server/internal/feature/reminder"
	"capnora.app/server/internal/feature/report"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/feature/sharelink"
	"capnora.app/server/internal/feature/target"
	"capnora.app/server/internal/feature/timeclock"
	"capnora.app/server/internal/feature/twostep"
	"capnora.app/server/internal/feature/vault"
)

func registerFeatures(registry *feature.Registry, dependencies feature.Dependencies) {
	packetBuilder := packet.NewBuilder(dependencies)

	account.Register(registry, dependencies, auth.NewIdentityVerifier(dependencies))
	application.Register(registry, dependencies)
	auth.Register(registry, dependencies)
	career.Register(registry, dependencies)
	caselog.Register(registry, dependencies)
	catalog.Register(registry)
	certificate.Register(registry, dependencies)
	compliance.Register(registry, dependencies)
	credential.Register(registry, dependencies)
	dataimport.Register(registry, dependencies)
	document.Register(registry, dependencies)
	expense.Register(registry, dependencies)
	form.Register(registry, dependencies)
	health.Register(registry, dependencies)
	live.Register(registry, dependencies)
	memberrequest.Register(registry, dependencies)
	message.Register(registry, dependencies)
	memberrecord.Register(registry, dependencies)
	milestone.Register(registry, dependencies)
	notification.Register(registry, dependencies)
	onboarding.Register(registry, dependencies)
	organization.Register(registry, dependencies)
	packet.Register(registry, dependencies, packetBuilder)
	ratelimit.Register(registry, dependencies)
	report.Register(registry, dependencies)
	requirement.Register(registry, dependencies)
	reminder.Register(registry, dependencies)
	schedule.Register(registry, dependencies)
	sharelink.Register(registry, dependencies, packetBuilder)
	target.Register(registry, dependencies)
	timeclock.Register(registry, dependencies)
	twostep.Register(registry, dependencies, auth.NewIdentityVerifier(dependencies))
	vault.Register(registry, dependencies)
}
