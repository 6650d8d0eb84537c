export const documents = `
CREATE TABLE documents (
  id uuid PRIMARY KEY,
  case_id uuid REFERENCES cases,
  procedure_id uuid REFERENCES procedures,
  owner_user_id uuid REFERENCES users,
  leave_request_id uuid REFERENCES leave_requests,
  appointment_id uuid REFERENCES appointments,
  title text NOT NULL,
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  sha256 text NOT NULL,
  storage_key text NOT NULL UNIQUE,
  text_state text NOT NULL CHECK (text_state IN ('pending', 'indexed', 'none')),
  uploaded_by uuid NOT NULL REFERENCES users,
  uploaded_at timestamptz(3) NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  idempotency_key text UNIQUE,
  CONSTRAINT documents_legal_or_medical CHECK (
    CASE WHEN case_id IS NOT NULL
      THEN num_nonnulls(owner_user_id, leave_request_id, appointment_id) = 0
      ELSE owner_user_id IS NOT NULL AND procedure_id IS NULL AND text_state = 'none'
        AND num_nonnulls(leave_request_id, appointment_id) = 1
    END
  )
);
CREATE INDEX documents_by_case ON documents (case_id, uploaded_at, id) WHERE NOT deleted;
CREATE INDEX documents_by_procedure ON documents (procedure_id) WHERE procedure_id IS NOT NULL;

ALTER TABLE messages ADD document_id uuid REFERENCES documents;
ALTER TABLE appointments ADD report_document_id uuid REFERENCES documents;
ALTER TABLE leave_requests ADD certificate_document_id uuid REFERENCES documents;
`;
