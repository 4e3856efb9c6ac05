import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

/**
 * Text as search reads it, in a post and in a query alike. Accents go, and so do the marks that
 * would make PostgreSQL take "food/water" for a path or "tired.She" for a host.
 */
export function plainWords(text: SQLWrapper): SQL {
  return sql`translate(regexp_replace(normalize(${text}, NFKD), '[\\u0300-\\u036f]', '', 'g'), '/.<>-’', '      ')`;
}
