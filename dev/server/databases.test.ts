import { afterEach, expect, test, vi } from 'vitest';
import { databaseUrl } from './databases';

afterEach(() => vi.unstubAllEnvs());

test('the server in DATABASE_URL is used, but never the database that it names', () => {
  vi.stubEnv('DATABASE_URL', 'postgres://ada:p%40ss@localhost:5433/production?sslmode=verify-full');

  expect(databaseUrl('docketwell_dev')).toBe('postgres://ada:p%40ss@localhost:5433/docketwell_dev?sslmode=verify-full');
});

test.for(['production', 'localhost:5432/production', 'postgres:production', 'postgres://ada:p#1@localhost/production'])(
  'DATABASE_URL=%s is refused with an example',
  (address) => {
    vi.stubEnv('DATABASE_URL', address);

    expect(() => databaseUrl('docketwell_dev')).toThrow(/^DATABASE_URL must be .* postgres:\/\//);
  },
);
