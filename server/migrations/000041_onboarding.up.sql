CREATE TABLE onboarding_plans (
    id                 uuid PRIMARY KEY,
    organization_id    uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name               text NOT NULL,
    requirement_set_id uuid REFERENCES requirement_sets ON DELETE SET NULL
);
CREATE INDEX ON onboarding_plans (organization_id);
CREATE INDEX ON onboarding_plans (requirement_set_id);

CREATE TABLE onboarding_plan_forms (
    plan_id     uuid NOT NULL REFERENCES onboarding_plans ON DELETE CASCADE,
    template_id uuid NOT NULL REFERENCES form_templates ON DELETE CASCADE,
    position    integer NOT NULL,
    PRIMARY KEY (plan_id, template_id)
);
CREATE INDEX ON onboarding_plan_forms (template_id);

CREATE VIEW onboarding_plan_records AS
SELECT p.id, p.organization_id, p.name, p.requirement_set_id,
       ARRAY(SELECT f.template_id FROM onboarding_plan_forms f WHERE f.plan_id = p.id ORDER BY f.position)::uuid[] AS template_ids
FROM onboarding_plans p;

-- Closing an organization clears plan_id and checklist_id in separate steps, so their checks wait for the commit.
CREATE TABLE onboardings (
    id           uuid PRIMARY KEY,
    member_id    uuid NOT NULL REFERENCES memberships ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    plan_id      uuid REFERENCES onboarding_plans ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    plan_name    text NOT NULL,
    checklist_id uuid REFERENCES checklists ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    due_on       date,
    started_at   timestamptz NOT NULL,
    -- Once set, a credential that later expires does not reopen the onboarding.
    completed_at timestamptz,
    UNIQUE (member_id, plan_id)
);
CREATE INDEX ON onboardings (plan_id);
CREATE INDEX ON onboardings (checklist_id);
CREATE INDEX ON onboardings (id) WHERE completed_at IS NULL;

CREATE TABLE onboarding_requests (
    onboarding_id uuid NOT NULL REFERENCES onboardings ON DELETE CASCADE,
    request_id    uuid NOT NULL REFERENCES member_requests ON DELETE CASCADE,
    PRIMARY KEY (onboarding_id, request_id)
);
CREATE INDEX ON onboarding_requests (request_id);
