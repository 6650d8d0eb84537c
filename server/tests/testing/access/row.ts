/**
 * One line of the access table. `prepare(company, person)` gives a request that succeeds for whoever is allowed:
 * `{ params, query, body, file }`. A route has a row for each kind of record that it serves.
 */
export function row(title, policy, prepare = () => ({})) {
  const [method, pattern] = title.split(/,? /);
  return { title, route: `${method} ${pattern}`, method, pattern, policy, prepare };
}

/** A request about one of the company's standing records. */
export const about = (record, rest?) => (company) => ({ params: { id: company[record].id }, ...rest });

/** A request that uses its record up, and so gets a new one each time. */
export const aboutNew = (make, rest?) => async (company) => ({ params: { id: (await make(company)).id }, ...rest });

export function send(client, { method, pattern }, { params, query, body, file, headers }) {
  const path = `${pattern.replace(/:(\w+)/g, (_, name) => params[name])}?${new URLSearchParams(query)}`;
  return file ? client.raw.upload(path, body ?? {}, file, headers) : client.raw.send(method, path, body, headers);
}
