export const notices = `
CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  actor_id uuid,
  case_id uuid,
  target_id uuid,
  detail text,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3)
);
CREATE INDEX notices_by_user ON notices (user_id, created_at, id);
CREATE INDEX notices_unread ON notices (user_id, case_id) WHERE read_at IS NULL;
CREATE INDEX notices_by_target ON notices (target_id) WHERE target_id IS NOT NULL;

-- One row for each day whose digests were queued, so that no process sends them again.
CREATE TABLE digest_days (date date PRIMARY KEY);
`;
