-- Rows as revision 0001 stores them. Every later revision must migrate this file unchanged.
INSERT INTO accounts (id, email)
VALUES ('00000000-0000-4000-8000-000000000001', 'owner@example.com');

INSERT INTO auth_sessions (id, account_id, created_at)
SELECT '00000000-0000-4000-8000-000000000002', id, now() FROM accounts;

INSERT INTO sign_in_codes (id, email_hash, ip_hash, code_hash, failed_attempt_count, is_used, created_at)
VALUES ('00000000-0000-4000-8000-000000000003', 'email', 'ip', 'code', 0, true, now());

INSERT INTO studios (
  id, name, currency, time_zone, plan, latest_sequence, sync_epoch,
  change_sequence, created_at, updated_at
) VALUES (
  '00000000-0000-4000-8000-000000000004', 'Studio Verandah', 'INR', 'Asia/Kolkata', 'FREE', 5,
  '11111111-1111-1111-1111-111111111111', 1, now(), now()
);

INSERT INTO members (id, studio_id, auth_subject, email, role, change_sequence, created_at, updated_at)
SELECT '00000000-0000-4000-8000-000000000005', studios.id, accounts.id, email, 'OWNER', 2, now(), now()
FROM studios, accounts;

INSERT INTO projects (
  id, studio_id, name, client_name, status, share_token, share_enabled, show_fees_to_client,
  last_visit_at, change_sequence, created_at, updated_at
) SELECT
  '00000000-0000-4000-8000-000000000006', id, 'Courtyard House', 'Lake Road Estates', 'ACTIVE',
  'FirstRevisionShareToken000000000', true, false, now(), 3, now(), now()
FROM studios;

INSERT INTO visits (
  id, project_id, studio_id, date, note, photo_ids, visible_to_client, created_by, logged_at,
  change_sequence, created_at, updated_at
) SELECT
  '00000000-0000-4000-8000-000000000007', projects.id, projects.studio_id, '2026-12-08',
  'Lintels cast.', '{00000000-0000-4000-8000-000000000008}', true, members.id, now(), 4, now(), now()
FROM projects, members;

INSERT INTO media (
  id, studio_id, owner_type, owner_id, mime, width, height, byte_count, sha256, created_at,
  is_attached, is_deleted
) SELECT photo_ids[1], studio_id, 'VISIT', id, 'image/jpeg', 64, 48, 677, 'hash', now(), true, false
FROM visits;

INSERT INTO tombstones (studio_id, record_id, table_name, change_sequence)
SELECT id, '00000000-0000-4000-8000-000000000009', 'visits', 5 FROM studios;

INSERT INTO applied_operations (studio_id, key, table_name, record_id)
SELECT studio_id, 'PATCH /visits/' || id || ' applied-key', 'visits', id FROM visits;
