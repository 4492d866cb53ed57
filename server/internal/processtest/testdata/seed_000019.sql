-- The owner's reminders and professional record.
INSERT INTO notifications (id, user_id, kind, title, body, path, created_at)
SELECT gen_random_uuid(), owner_id, 'reminder', 'License expires soon', 'Renew it this month.', '/credentials/' || id, now() FROM credentials;
INSERT INTO notification_settings SELECT id, true, false FROM users;
INSERT INTO push_devices SELECT id, 'ios', NULL FROM sessions;
INSERT INTO reminders SELECT id, current_date - 30, 30, now() - interval '60 days' FROM credentials;
INSERT INTO reminder_settings SELECT id, '{120}', now() FROM users;
INSERT INTO email_changes SELECT gen_random_uuid(), id, 'student@example.com', email, now() FROM users;

INSERT INTO case_logs
SELECT gen_random_uuid(), id, '2026-11-03', 'Cesarean delivery', 'neuraxial', 2, true, 'years_18_to_64', 'Primary', 175, '{spinal}', now() FROM users;
INSERT INTO resumes (id, owner_id, headline, updated_at) SELECT gen_random_uuid(), id, 'Cardiac CRNA', now() FROM users;
INSERT INTO work_history_entries SELECT gen_random_uuid(), id, 'Bayshore Medical', 'Staff CRNA', '2020-07-01', NULL, NULL, false, now() FROM users;
INSERT INTO education_entries SELECT gen_random_uuid(), id, 'Gulf Coast University', 'DNP', '2017-05-01', '2020-05-01', NULL, now() FROM users;
INSERT INTO expense_entries (id, owner_id, date, kind, mile_hundredths, rate_cent_tenths, amount_cents, tax_category, reimbursable, reimbursed, updated_at)
SELECT gen_random_uuid(), id, '2026-11-03', 'mileage', 12000, 670, 8040, 'Travel', true, false, now() FROM users;
INSERT INTO milestones (id, owner_id, title, done_on, updated_at) SELECT gen_random_uuid(), id, 'Board exam', '2020-06-12', now() FROM users;
INSERT INTO target_sets SELECT gen_random_uuid(), id, 'nbcrna', '[]', '2024-08-01', '2028-07-31', now() FROM users;
