import type { Database } from "./connectDatabase";

/** Returns a getter that creates its value, such as a prepared statement, once per pool. */
export function cachePerDatabase<Value>(
  createValue: (database: Database) => Value,
): (database: Database) => Value {
  const values = new WeakMap<Database, Value>();
  return (database) => {
    const value = values.get(database) ?? createValue(database);
    values.set(database, value);
    return value;
  };
}
