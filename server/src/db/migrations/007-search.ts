export const search = `
CREATE TABLE search_entries (
  position bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  case_id uuid NOT NULL,
  record_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('case', 'procedure', 'message', 'document')),
  words text NOT NULL
);
CREATE INDEX search_entries_by_case ON search_entries (case_id);

-- A text index has no order, so by itself it would fetch every match of a common word to find the newest.
-- Each word is therefore filed under its entry's volume, as "12_hearing", and a search opens one volume at a time.
CREATE FUNCTION search_volume(entry_position bigint) RETURNS bigint IMMUTABLE PARALLEL SAFE LANGUAGE sql
  AS 'SELECT entry_position / 16384';
CREATE FUNCTION search_lexemes(volume bigint, words text) RETURNS tsvector IMMUTABLE PARALLEL SAFE LANGUAGE sql AS '
  SELECT array_to_tsvector(string_to_array(ltrim(replace(words, '' '', '' '' || volume::text || ''_'')), '' ''))
';
-- A list of pending entries would be read again for each volume.
CREATE INDEX search_entries_by_word ON search_entries USING gin (search_lexemes(search_volume(position), words))
  WITH (fastupdate = off);

CREATE TABLE document_passages (
  document_id uuid NOT NULL REFERENCES documents,
  position integer NOT NULL,
  page integer,
  text text NOT NULL,
  words text NOT NULL,
  PRIMARY KEY (document_id, position)
);
`;
