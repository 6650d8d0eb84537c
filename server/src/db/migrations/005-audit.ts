export const audit = `
CREATE TABLE audit_entries (
  position bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  action text NOT NULL,
  user_id uuid REFERENCES users,
  at timestamptz(3) NOT NULL,
  case_id uuid REFERENCES cases,
  subject_id uuid REFERENCES users,
  before json,
  after json
);
CREATE INDEX audit_by_case ON audit_entries (case_id, position) WHERE case_id IS NOT NULL;
CREATE INDEX audit_for_admins ON audit_entries (position) WHERE case_id IS NULL;
CREATE INDEX audit_by_entity ON audit_entries (entity_id, position) WHERE case_id IS NULL;
CREATE INDEX audit_by_subject ON audit_entries (subject_id, position) WHERE case_id IS NULL;

CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS '
  BEGIN RAISE EXCEPTION ''Audit entries cannot be changed or deleted.''; END
';
CREATE TRIGGER audit_is_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change();
`;
