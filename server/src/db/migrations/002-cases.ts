export const cases = `
CREATE TABLE case_serials (
  year integer PRIMARY KEY,
  last_serial integer NOT NULL
);

CREATE TABLE cases (
  id uuid PRIMARY KEY,
  number text NOT NULL UNIQUE,
  title text NOT NULL,
  court_ref text,
  opposing_party text,
  type text NOT NULL CHECK (type IN ('civil', 'labour', 'commercial', 'criminal', 'administrative')),
  description text NOT NULL,
  status text NOT NULL CHECK (status IN ('Open', 'Assigned', 'InProgress', 'Suspended', 'Closed')),
  lawyer_id uuid REFERENCES users,
  lawyer_seen_at timestamptz(3),
  opened_on date NOT NULL,
  closed_on date,
  first_hearing_date date,
  next_action_date date,
  due_date date,
  due_kind text,
  due_label text,
  message_count integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3),
  search_text text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  idempotency_key text UNIQUE
);
CREATE INDEX cases_by_activity ON cases (updated_at, id);
CREATE INDEX cases_by_status ON cases (status, updated_at, id);
CREATE INDEX cases_by_lawyer ON cases (lawyer_id, updated_at, id);
CREATE INDEX cases_live ON cases (lawyer_id, due_date) INCLUDE (id, status, type, updated_at) WHERE status <> 'Closed';
CREATE INDEX cases_by_next_action ON cases (lawyer_id, next_action_date, id) WHERE next_action_date IS NOT NULL;
CREATE INDEX cases_by_due_date ON cases (due_date) WHERE due_date IS NOT NULL;
CREATE INDEX cases_by_opening ON cases (opened_on);
CREATE INDEX cases_by_closing ON cases (closed_on) WHERE closed_on IS NOT NULL;
-- Every write in a case adds to the pending list, which every search reads whole, so it is kept short (kB).
CREATE INDEX cases_search ON cases USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 256);

CREATE TABLE procedures (
  id uuid PRIMARY KEY,
  case_id uuid NOT NULL REFERENCES cases,
  kind text NOT NULL CHECK (kind IN ('hearing', 'filing', 'follow-up', 'judgement', 'settlement', 'other')),
  date date NOT NULL,
  description text NOT NULL,
  next_action_date date,
  author_id uuid NOT NULL REFERENCES users,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  deleted_at timestamptz(3),
  idempotency_key text UNIQUE
);
CREATE INDEX procedures_timeline ON procedures (case_id, date, created_at, id) WHERE deleted_at IS NULL;

CREATE TABLE key_dates (
  id uuid PRIMARY KEY,
  case_id uuid NOT NULL REFERENCES cases,
  procedure_id uuid REFERENCES procedures,
  source text NOT NULL CHECK (source IN ('first_hearing', 'hearing_ahead', 'next_action', 'import')),
  procedure_kind text NOT NULL,
  date date NOT NULL,
  time text,
  label text,
  done_at timestamptz(3),
  shelved boolean NOT NULL DEFAULT false
);
CREATE INDEX key_dates_by_case ON key_dates (case_id, date);
CREATE INDEX key_dates_agenda ON key_dates (date, (coalesce(time, '')), id) WHERE done_at IS NULL AND NOT shelved;
CREATE INDEX key_dates_open_by_case ON key_dates (case_id, date) WHERE done_at IS NULL AND NOT shelved;
CREATE INDEX key_dates_hearings ON key_dates (date, case_id)
  WHERE done_at IS NULL AND NOT shelved AND procedure_kind = 'hearing';

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  case_id uuid NOT NULL REFERENCES cases,
  position integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  body text NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  idempotency_key text UNIQUE,
  UNIQUE (case_id, position) INCLUDE (sent_at)
);

CREATE TABLE read_positions (
  case_id uuid NOT NULL REFERENCES cases,
  user_id uuid NOT NULL REFERENCES users,
  position integer NOT NULL,
  PRIMARY KEY (case_id, user_id)
);
CREATE INDEX read_positions_by_user ON read_positions (user_id, case_id) INCLUDE (position);
`;
