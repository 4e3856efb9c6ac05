import { readdir } from 'node:fs/promises';

export async function listTables(backend) {
  const rows = await backend.sql(`select tablename from pg_tables where schemaname = 'public'`);
  return rows.map(({ tablename }) => tablename).sort();
}

/** Returns every `table.column` and media file path that contains one of `substrings`. */
export async function searchStoredData(backend, substrings) {
  const patterns = substrings.map((substring) => `%${substring}%`);
  const matches = [];
  for (const table of await listTables(backend)) {
    const columns = await backend.sql(
      `select distinct cell.key from "${table}" as t, jsonb_each_text(to_jsonb(t)) as cell
       where cell.value like any ($1) order by 1`,
      [patterns],
    );
    matches.push(...columns.map(({ key }) => `${table}.${key}`));
  }
  const paths = await readdir(backend.environment.MEDIA_DIR, { recursive: true });
  matches.push(...paths.filter((path) => substrings.some((substring) => path.includes(substring))));
  return matches;
}
