package converter

import (
	"testing"

	"github.com/stretchr/testify/require"
)

// KillIdleChild ends the child that the next call would use, as the kernel does when memory runs out.
func (p *Pool) KillIdleChild(t *testing.T) {
	resource, err := p.children.Acquire(t.Context())
	require.NoError(t, err)
	resource.Value().kill()
	resource.Release()
}
