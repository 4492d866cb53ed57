-- Each grant is true only while consent is on, so a reader of this view checks one column.
CREATE OR REPLACE VIEW member_records AS
SELECT m.id, m.organization_id, m.user_id, m.role, m.status, m.is_owner, m.is_clinical, m.share_consent,
       (m.share_consent AND m.shares_resume)::boolean AS shares_resume,
       (m.share_consent AND m.shares_case_totals)::boolean AS shares_case_totals,
       (m.share_consent AND m.shares_milestones)::boolean AS shares_milestones,
       (m.share_consent AND m.allows_packets)::boolean AS allows_packets,
       m.invited_at, m.joined_at,
       coalesce(nullif(u.name, ''), nullif(m.invite_email, ''), 'Former member')::text AS name,
       coalesce(CASE WHEN m.status = 'active' THEN u.email END, m.invite_email)::text AS email,
       coalesce(u.profession, '')::text AS profession,
       coalesce(u.time_zone, o.time_zone)::text AS time_zone,
       o.name AS organization_name, o.lead_time_days
FROM memberships m
JOIN organizations o ON o.id = m.organization_id
LEFT JOIN users u ON u.id = m.user_id;

-- Adds ceu_hours and credit_type, so that a reviewer sees every value that review_token covers.
CREATE OR REPLACE VIEW reviewable_credentials AS
SELECT s.organization_id, s.member_id, s.id, s.version_id, s.version_number, s.category, s.title, s.number, s.issuer,
       s.state, s.issued_on, s.expires_on, s.reviewer_note,
       (CASE WHEN s.review_state = 'approved'
                  AND (s.member_id, s.id) IN (SELECT r.member_id, r.credential_id FROM requirement_selections r WHERE NOT r.is_approved)
             THEN 'submitted' ELSE s.review_state END)::text AS review_state,
       ARRAY(SELECT a.document_id FROM credential_attachments a WHERE a.version_id = s.version_id ORDER BY a.position)::uuid[] AS file_ids,
       ARRAY(SELECT DISTINCT i.title_match FROM requirement_selections r JOIN requirement_items i ON i.id = r.item_id
             WHERE r.member_id = s.member_id AND r.credential_id = s.id)::text[] AS selected_for_titles,
       encode(sha256(compute_content_hash(s.version_id) || convert_to(
           ARRAY(SELECT r.item_id || r.state FROM requirement_selections r
                 WHERE r.member_id = s.member_id AND r.credential_id = s.id ORDER BY 1)::text, 'UTF8')), 'hex')::text AS review_token,
       v.ceu_hours, v.credit_type
FROM shared_credentials s
-- An outer join, which the planner removes from a query that only counts.
LEFT JOIN credential_versions v ON v.id = s.version_id
WHERE NOT s.archived;
