-- An organization that has approved the owner's license.
INSERT INTO users (id, email, account_type, name, profession, created_at)
VALUES (gen_random_uuid(), 'manager@example.com', 'admin', 'Alex Rivera', 'other', now());
INSERT INTO organizations
SELECT '00000000-0000-4000-8000-000000000050', 'Lakeside Anesthesia', 'group', 'America/Chicago', 60, id, now() FROM users WHERE account_type = 'admin';
INSERT INTO memberships (id, organization_id, user_id, invite_email, role, status, is_owner, is_clinical, share_consent, invited_at, joined_at)
SELECT gen_random_uuid(), o.id, u.id, u.email, CASE WHEN u.id = o.created_by THEN 'admin' ELSE 'member' END, 'active',
       u.id = o.created_by, u.id <> o.created_by, u.id <> o.created_by, now(), now()
FROM organizations o, users u;
INSERT INTO credential_grants SELECT m.id, c.id FROM memberships m JOIN credentials c ON c.owner_id = m.user_id;

INSERT INTO requirement_sets SELECT gen_random_uuid(), id, 'Hospital requirements' FROM organizations;
INSERT INTO requirement_items SELECT gen_random_uuid(), id, 1, 'license', 'APRN license', 30, NULL, false, '{}' FROM requirement_sets;
INSERT INTO facilities SELECT gen_random_uuid(), organization_id, 'Mercy Regional', 'TX', 'America/Chicago', id FROM requirement_sets;
INSERT INTO checklists (id, member_id, facility_id, assigned_at) SELECT gen_random_uuid(), g.member_id, f.id, now() FROM credential_grants g, facilities f;
INSERT INTO credential_reviews
SELECT g.member_id, c.current_version_id, compute_content_hash(c.current_version_id), 'approved', '', now() FROM credential_grants g, credentials c;
