package ratelimit

import "capnora.app/server/internal/platform/config"

// limit is one budget of requests per window, which its operations share.
type limit struct {
	name            string
	maxRequestCount int
	// isPerUser counts by the signed-in user instead of the network address.
	isPerUser    bool
	operationIDs []string
}

func listLimits(settings config.RateLimits) []limit {
	return []limit{
		{
			name: "sign-ins", maxRequestCount: settings.SignInsPerAddress,
			operationIDs: []string{"logIn", "verifyCode", "verifySecondStep", "submitPasscode"},
		},
		{
			name: "codes", maxRequestCount: settings.CodesPerAddress,
			operationIDs: []string{"signUp", "requestCode", "requestIdentityCode", "requestEmailChange"},
		},
		{
			name: "shared downloads", maxRequestCount: settings.SharedDownloadsPerAddress,
			operationIDs: []string{"downloadSharedPdf", "downloadSharedZip", "downloadSharedItem"},
		},
		{
			name: "invitations", maxRequestCount: settings.InvitationsPerUser, isPerUser: true,
			operationIDs: []string{"inviteMembers", "resendInvitation", "commitImport"},
		},
		{
			name: "uploads", maxRequestCount: settings.UploadsPerUser, isPerUser: true,
			operationIDs: []string{"uploadDocument", "uploadMemberFile", "createImport", "unlockDocument", "fillApplication"},
		},
		{
			name: "packet builds", maxRequestCount: settings.PacketBuildsPerUser, isPerUser: true,
			operationIDs: []string{"downloadPacketPdf", "downloadAccountExport"},
		},
	}
}
