export function indexById<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  const recordsById = new Map<string, T>();
  for (const record of records) {
    recordsById.set(record.id, record);
  }
  return recordsById;
}
