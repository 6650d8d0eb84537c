export const accounts = `
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  full_name text NOT NULL,
  roles text[] NOT NULL CHECK (roles <@ '{legal_officer,lawyer,employee,manager,admin}'),
  manager_id uuid REFERENCES users CHECK (manager_id <> id),
  active boolean NOT NULL,
  muted_mail text[] NOT NULL DEFAULT '{}',
  search_text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  idempotency_key text UNIQUE
);
CREATE INDEX users_by_name ON users (search_text, id);
CREATE INDEX users_search ON users USING gin (search_text gin_trgm_ops);
CREATE INDEX users_by_manager ON users (manager_id);
CREATE INDEX users_officers ON users (id) WHERE active AND roles @> '{legal_officer}';
CREATE INDEX users_lawyers ON users (id) WHERE active AND roles @> '{lawyer}';
CREATE INDEX users_admins ON users (id) WHERE active AND roles @> '{admin}';

CREATE TABLE sign_in_gates (
  user_id uuid PRIMARY KEY REFERENCES users,
  code_hash text,
  code_sent_at timestamptz(3),
  wrong_guesses integer NOT NULL DEFAULT 0,
  locked_until timestamptz(3),
  unused_codes integer NOT NULL DEFAULT 0,
  unused_codes_on date
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  client text NOT NULL CHECK (client IN ('phone', 'browser')),
  generation integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

-- The columns are rate-limiter-flexible's. Unlogged, since a count is not worth a wait for the disk.
CREATE UNLOGGED TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL,
  expire bigint
);

-- The live adapter passes an event through this table when it is too large for NOTIFY.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea
);
`;
