-- A wallet: one renewed license with its scan, in a shared packet.
INSERT INTO users (id, email, account_type, name, profession, npi, home_state, time_zone, created_at)
VALUES (gen_random_uuid(), 'owner@example.com', 'provider', 'Dana Whitfield', 'crna', '1234567893', 'TX', 'America/Chicago', now());

INSERT INTO sessions (id, user_id, sign_in_method, refresh_token_hash, created_at, refreshed_at)
SELECT gen_random_uuid(), id, 'code', sha256('refresh token'), now(), now() FROM users;
INSERT INTO code_challenges (id, email, expires_at) SELECT gen_random_uuid(), email, now() + interval '10 minutes' FROM users;
INSERT INTO auth_attempts SELECT gen_random_uuid(), email, 'code_request', now() FROM users;
INSERT INTO audit_events (occurred_at, action, actor_id, subject_id, target_id) SELECT now(), 'session.started', user_id, user_id, id FROM sessions;
INSERT INTO tombstones SELECT id, gen_random_uuid() FROM users;

INSERT INTO documents (id, owner_id, name, mime_type, size_bytes, sha256, storage_key, tags, processing_state, page_count,
                       pdf_key, pdf_size_bytes, thumbnail_key, original_shareable, uploaded_at, updated_at)
SELECT gen_random_uuid(), id, 'License scan.pdf', 'application/pdf', 20000, sha256('scan'), gen_random_uuid(), '{Licenses}', 'ready', 1,
       gen_random_uuid(), 20000, gen_random_uuid(), true, now(), now()
FROM users;

INSERT INTO credentials SELECT '00000000-0000-4000-8000-000000000020', id, gen_random_uuid(), false, now() FROM users;
INSERT INTO credential_versions (id, credential_id, version_number, category, title, number, state, issued_on, expires_on)
SELECT gen_random_uuid(), id, 1, 'license', 'APRN license', 'AP-2025', 'TX', current_date - 760, current_date - 30 FROM credentials
UNION ALL
SELECT current_version_id, id, 2, 'license', 'APRN license', 'AP-2027', 'TX', current_date - 30, current_date + 700 FROM credentials;
INSERT INTO credential_attachments SELECT c.current_version_id, d.id, 1 FROM credentials c, documents d;

INSERT INTO packets SELECT '00000000-0000-4000-8000-000000000030', id, 'Mercy Regional packet', now(), now() FROM users;
INSERT INTO packet_credentials SELECT p.id, c.id, 1 FROM packets p, credentials c;
INSERT INTO share_links (id, packet_id, label, token_hash, view_count, created_at, expires_at)
SELECT '00000000-0000-4000-8000-000000000031', id, 'Medical staff office', sha256('AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA'), 1,
       now(), now() + interval '7 days'
FROM packets;
INSERT INTO share_link_events (share_link_id, kind, occurred_at) SELECT id, 'pdf_download', now() FROM share_links;
