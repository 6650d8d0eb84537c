export const imports = `
-- A hash of each spreadsheet row that became a case, so that importing the row again creates nothing.
CREATE TABLE imported_case_rows (fingerprint text PRIMARY KEY);
`;
