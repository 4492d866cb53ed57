-- The owner is being onboarded with a checklist and a form, has a message, and has worked one shift.
INSERT INTO form_templates
SELECT gen_random_uuid(), id, '{"title": "Attestation", "fields": [{"key": "signature", "label": "Signature", "type": "signature", "required": true}]}', now()
FROM organizations;
INSERT INTO form_versions SELECT gen_random_uuid(), organization_id, id, definition FROM form_templates;
INSERT INTO member_requests (id, organization_id, member_id, kind, title, note, form_version_id, deduplication_key, created_at)
SELECT gen_random_uuid(), v.organization_id, g.member_id, 'sign_form', 'Attestation', '', v.id, v.template_id, now() FROM form_versions v, credential_grants g;

INSERT INTO checklists (id, member_id, requirement_set_id, assigned_at) SELECT gen_random_uuid(), g.member_id, s.id, now() FROM credential_grants g, requirement_sets s;
INSERT INTO onboarding_plans SELECT gen_random_uuid(), organization_id, 'New CRNA', id FROM requirement_sets;
INSERT INTO onboarding_plan_forms SELECT p.id, t.id, 1 FROM onboarding_plans p, form_templates t;
INSERT INTO onboardings (id, member_id, plan_id, plan_name, checklist_id, started_at)
SELECT '00000000-0000-4000-8000-000000000060', c.member_id, p.id, p.name, c.id, now() FROM onboarding_plans p JOIN checklists c USING (requirement_set_id);
INSERT INTO onboarding_requests SELECT o.id, r.id FROM onboardings o, member_requests r;

INSERT INTO messages (member_id, id, organization_id, member_user_id, sender_id, is_from_member, is_announcement, body, has_attachment, sent_at)
SELECT id, gen_random_uuid(), organization_id, user_id, user_id, true, false, 'Where do I park?', false, now() FROM memberships WHERE is_clinical;

INSERT INTO facility_assignments SELECT gen_random_uuid(), f.organization_id, g.member_id, f.id, 'Locum', '2026-12-01', '2026-12-31' FROM facilities f, credential_grants g;
INSERT INTO shifts
SELECT gen_random_uuid(), organization_id, member_id, facility_id, NULL, 'regular', 'Main OR', '2026-12-07 13:00Z', '2026-12-07 21:00Z',
       'America/Chicago', '2026-12-07', '2026-12-07', NULL, false, now()
FROM facility_assignments;
INSERT INTO time_punches (id, shift_id, organization_id, member_id, user_id, in_at, out_at, approved, updated_at)
SELECT gen_random_uuid(), s.id, s.organization_id, m.id, m.user_id, s.starts_at, s.ends_at, true, now() FROM shifts s JOIN memberships m ON m.id = s.member_id;
