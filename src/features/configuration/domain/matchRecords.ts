export interface Identity {
  /** Undefined if the source gives no ID. */
  externalId?: string;
  /** The device instance of a controller, or the object key of a point. */
  address: number;
}

export interface Match<Existing> {
  /** The record to update. Undefined for a new record. */
  existing?: Existing;
  /** Set if the row's ID belongs to one record while this other record holds the row's address. */
  conflicting?: Existing;
}

/** An ID that two records share identifies neither. */
function indexByUniqueId<Item>(
  items: readonly Item[],
  getId: (item: Item) => string | undefined,
): Map<string | undefined, Item | undefined> {
  const itemsById = new Map<string | undefined, Item | undefined>();
  for (const item of items) {
    const id = getId(item);
    itemsById.set(id, id === undefined || itemsById.has(id) ? undefined : item);
  }
  return itemsById;
}

/**
 * Matches the rows of one parent to its records, by external ID first and then by address.
 * Returns one match for each of `rows`. No record is matched twice.
 */
export function matchRecords<Existing extends { externalId: string }>(
  rows: readonly Identity[],
  records: readonly Existing[],
  getAddress: (record: Existing) => number,
): Match<Existing>[] {
  const rowsById = indexByUniqueId(rows, row => row.externalId);
  const recordsById = indexByUniqueId(records, record => record.externalId);
  const recordsByAddress = new Map(records.map(record => [getAddress(record), record]));
  const findById = ({ externalId }: Identity): Existing | undefined =>
    rowsById.get(externalId) && recordsById.get(externalId);
  const movedRecords = new Set(
    rows.filter(row => !recordsByAddress.has(row.address)).map(findById),
  );

  return rows.map(row => {
    const idMatch = findById(row);
    const addressMatch = recordsByAddress.get(row.address);
    if (!addressMatch) {
      return { existing: idMatch };
    }
    return {
      existing: movedRecords.has(addressMatch) ? undefined : addressMatch,
      conflicting: idMatch && idMatch !== addressMatch ? addressMatch : undefined,
    };
  });
}
