import { sql } from 'kysely';

/**
 * SQL: a value hidden from the planner. PostgreSQL plans a prepared statement again on every call
 * while it thinks that the values make it cheaper, and planning costs more than a lookup by key.
 */
export const opaque = (value, type) => sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;
