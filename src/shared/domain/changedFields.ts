/** Returns the entries of `fields` that differ from `record`, so that an edit overwrites no other change. */
export function pickChangedFields<Fields extends object>(
  record: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name of Object.keys(fields) as (keyof Fields)[]) {
    if (JSON.stringify(fields[name]) !== JSON.stringify(record[name])) {
      changedFields[name] = fields[name];
    }
  }
  return changedFields;
}
