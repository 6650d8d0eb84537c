export const medical = `
CREATE TABLE benefits (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  year integer NOT NULL,
  insurance_limit numeric(15, 4) NOT NULL CHECK (insurance_limit >= 0 AND insurance_limit <> 'NaN'),
  currency text NOT NULL,
  sick_days_allowed integer NOT NULL CHECK (sick_days_allowed >= 0),
  UNIQUE (year, user_id)
);

CREATE TABLE providers (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('clinic', 'radiology', 'laboratory')),
  city text NOT NULL,
  slot_minutes integer NOT NULL CHECK (slot_minutes > 0),
  open_hours text NOT NULL,
  open_weekdays integer[] NOT NULL,
  active boolean NOT NULL,
  search_text text NOT NULL,
  idempotency_key text UNIQUE
);
CREATE INDEX providers_by_name ON providers (search_text, id);

CREATE TABLE appointments (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  provider_id uuid NOT NULL REFERENCES providers,
  start timestamptz(3) NOT NULL,
  "end" timestamptz(3) NOT NULL CHECK ("end" > start),
  year integer NOT NULL,
  reason text NOT NULL,
  status text NOT NULL CHECK (status IN ('Booked', 'Cancelled', 'Attended', 'NoShow')),
  cost numeric(15, 4) CHECK (cost >= 0 AND cost <> 'NaN'),
  idempotency_key text UNIQUE
);
CREATE UNIQUE INDEX appointments_one_per_slot ON appointments (provider_id, start) WHERE status = 'Booked';
CREATE INDEX appointments_by_user ON appointments (user_id, start, id);
CREATE INDEX appointments_by_provider ON appointments (provider_id, start, id);
CREATE INDEX appointments_by_start ON appointments (start, id);
CREATE INDEX appointments_booked ON appointments (start, id) WHERE status = 'Booked';

CREATE TABLE leave_requests (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  year integer NOT NULL CHECK (year = extract(year FROM start_date) AND year = extract(year FROM end_date)),
  working_days integer NOT NULL CHECK (working_days > 0),
  reason text NOT NULL,
  status text NOT NULL CHECK (status IN ('Pending', 'Approved', 'Rejected', 'Cancelled')),
  manager_id uuid NOT NULL REFERENCES users CHECK (manager_id <> user_id),
  manager_comment text,
  created_at timestamptz(3) NOT NULL,
  decided_at timestamptz(3),
  idempotency_key text UNIQUE
);
CREATE INDEX leave_by_user ON leave_requests (user_id, start_date, id);
CREATE INDEX leave_pending ON leave_requests (manager_id, created_at, id) WHERE status = 'Pending';
CREATE INDEX leave_decided ON leave_requests (manager_id, decided_at, id) WHERE decided_at IS NOT NULL;
`;
