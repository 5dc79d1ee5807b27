/** Has no prototype, so a catalogue id such as `constructor` is an ordinary key. */
export function createIdMap<Value>(): Record<string, Value> {
  return Object.create(null) as Record<string, Value>;
}

export function indexRows<Row>(rows: Row[], getId: (row: Row) => string): Record<string, Row> {
  const rowsById = createIdMap<Row>();
  for (const row of rows) rowsById[getId(row)] = row;
  return rowsById;
}
