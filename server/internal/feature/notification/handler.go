// Package notification owns the Inbox and the delivery of its entries by email and push. It imports no other feature.
package notification

import "capnora.app/server/internal/feature"

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes and jobs.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{dependencies}
	feature.AddJob(registry, h.sendEmail)
}
