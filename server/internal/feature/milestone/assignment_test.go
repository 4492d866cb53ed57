package milestone_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/milestone"
	"capnora.app/server/internal/servertest"
)

var assignmentID = uuid.New()

func createProgram(server *servertest.Server) servertest.Organization {
	return server.CreateOrganization(servertest.Object{"type": "program", "name": "Riverbend"})
}

func assignMilestone(caller *servertest.Client, program servertest.Organization, memberIDs ...uuid.UUID) servertest.Response {
	body := servertest.Object{"id": assignmentID, "title": "Take the SEE", "dueOn": "2027-03-01", "memberIds": memberIDs}
	return caller.Post(program.Path+"/milestone-assignments", body)
}

func listMilestones(member servertest.Member) []milestone.Milestone {
	return servertest.DecodeItems[milestone.Milestone](member.Get("/milestones"))
}

func TestAssignMilestone_ReachesEachTraineeOnceDespiteARetry(t *testing.T) {
	server := servertest.Start(t)
	program := createProgram(server)
	first, second := program.AddMember(), program.AddMember()

	for range 2 {
		assignMilestone(program.Admin, program, first.ID, second.ID).RequireSuccess()
	}

	assert.Len(t, listMilestones(first), 1)
	assert.Len(t, listMilestones(second), 1)
	assert.Equal(t, 2, strings.Count(server.DumpTable("notifications"), "Take the SEE · Due Mar 1, 2027"))
}

func TestAssignedMilestone_KeepsItsProgramWhenChecked(t *testing.T) {
	program := createProgram(servertest.Start(t))
	trainee := program.AddMember()
	assignMilestone(program.Admin, program, trainee.ID).RequireSuccess()

	trainee.PutRecord("/milestones", listMilestones(trainee)[0].ID, servertest.Object{"title": "Take the SEE", "doneOn": "2027-01-09"}).RequireSuccess()

	assert.Equal(t, new("Riverbend"), listMilestones(trainee)[0].AssignedBy)
}

func TestAssignMilestone_DoesNotRestoreADeletedMilestoneOnRetry(t *testing.T) {
	program := createProgram(servertest.Start(t))
	trainee := program.AddMember()
	assignMilestone(program.Admin, program, trainee.ID).RequireSuccess()
	trainee.Delete("/milestones/" + listMilestones(trainee)[0].ID.String()).RequireSuccess()

	assignMilestone(program.Admin, program, trainee.ID).RequireSuccess()

	assert.Empty(t, listMilestones(trainee))
}

func TestAssignMilestone_RefusesATraineeWhoHasNotJoined(t *testing.T) {
	server := servertest.Start(t)
	program := createProgram(server)
	invited := program.InviteUser(server.CreateUser(), "member")

	assignMilestone(program.Admin, program, invited.ID).AssertFieldError("memberIds")

	require.Empty(t, listMilestones(invited))
}

func TestAssignMilestone_RefusesAnotherProgramsTrainee(t *testing.T) {
	server := servertest.Start(t)
	program := createProgram(server)

	assignMilestone(program.Admin, program, createProgram(server).AddMember().ID).AssertNotFound()
}

func TestAssignMilestone_RefusesACallerWhoIsNotAnAdmin(t *testing.T) {
	program := createProgram(servertest.Start(t))

	assignMilestone(program.AddMember().Client, program, program.AddMember().ID).AssertNotFound()
}

func TestAssignMilestone_RefusesAnEmployer(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)

	assignMilestone(group.Admin, group, group.AddMember().ID).AssertProblem(http.StatusConflict, "not_a_program")
}
