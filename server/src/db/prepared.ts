import type { Database } from './connect';

/** Builds a prepared statement once for each database, at its first use. */
export function prepared<Statement>(
  build: (db: Database) => Statement,
): (db: Database) => Statement {
  const built = new WeakMap<Database, Statement>();
  return (db) => {
    if (!built.has(db)) built.set(db, build(db));
    return built.get(db)!;
  };
}
