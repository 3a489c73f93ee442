/** Returns the first row of a statement that always yields one, such as an upsert. */
export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new Error("the statement must return a row: received none");
  }
  return row;
}
