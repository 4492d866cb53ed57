-- A shift with recorded time keeps its timeclock when its organization becomes a program.
CREATE OR REPLACE VIEW shift_records AS
SELECT s.id, s.organization_id, s.member_id, s.facility_id, s.series_id, s.kind, s.label, s.starts_at, s.ends_at,
       s.time_zone, s.starts_on, s.ends_on, s.override_reason, s.is_cancelled, s.updated_at,
       m.name AS member_name, m.status AS member_status, m.user_id, m.organization_name,
       coalesce(f.name, '')::text AS facility_name,
       (o.type <> 'program' OR p.punch_count > 0
           OR (SELECT count(*) FROM correction_requests r WHERE r.shift_id = s.id) > 0)::boolean AS has_timeclock,
       (p.punch_count > 0)::boolean AS has_punch, (p.punch_count > p.closed_count)::boolean AS has_open_punch,
       coalesce(extract(epoch FROM p.first_in_at - s.starts_at) / 60, 0)::integer AS arrival_offset_minutes
FROM shifts s
JOIN member_records m ON m.id = s.member_id
JOIN organizations o ON o.id = s.organization_id
LEFT JOIN facilities f ON f.id = s.facility_id
CROSS JOIN LATERAL (
    SELECT count(*) AS punch_count, count(t.out_at) AS closed_count, min(t.in_at) AS first_in_at
    FROM time_punches t WHERE t.shift_id = s.id) p;

CREATE INDEX time_punches_organization_id_all_idx ON time_punches (organization_id);
