-- name: IncrementRateLimitCounter :one
INSERT INTO rate_limit_counters AS c (key_hash, request_count, window_ends_at) VALUES (@key_hash, 1, @window_ends_at)
ON CONFLICT (key_hash) DO UPDATE
SET request_count = CASE WHEN c.window_ends_at > @now::timestamptz THEN c.request_count + 1 ELSE 1 END,
    window_ends_at = CASE WHEN c.window_ends_at > @now::timestamptz THEN c.window_ends_at ELSE excluded.window_ends_at END
RETURNING request_count, window_ends_at;

-- name: DeleteExpiredRateLimitCounters :exec
DELETE FROM rate_limit_counters WHERE window_ends_at <= $1;
