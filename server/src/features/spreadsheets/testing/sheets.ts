import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';

export function csvFile(...lines: string[]) {
  return { name: 'list.csv', bytes: Buffer.from(lines.join('\n')) };
}

export async function xlsxFile(...sheets) {
  const content = sheets.map((data, index) => ({ data, sheet: `Sheet${index + 1}`, dateFormat: 'dd/mm/yyyy' }));
  return { name: 'list.xlsx', bytes: await writeWorkbook(content).toBuffer() };
}

export function importFile(person, kind, file, options = {}) {
  return person.upload(`/imports/${kind}`, options, file);
}

/** A CSV export, as one object for each row, keyed by heading. */
export async function exportedRows(person, kindAndQuery) {
  const bytes = await person.get(`/exports/${kindAndQuery}`);
  return Papa.parse(bytes.toString(), { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

export function placesOf({ problems }) {
  return problems.map(({ row, column }) => `${row} ${column}`);
}
