import { strToU8 } from 'fflate';

import { PROPERTY } from './codec/constants';
import { isSameObject, type PropertyReference, type PropertyResult } from './codec/services';
import { getText } from './codec/values';
import { getFirstValue } from './readings';

/** The object identifier and the tags around its results. */
const OBJECT_OVERHEAD = 7;
/** The property identifier and the tags around its value. */
const PROPERTY_OVERHEAD = 4;
const ARRAY_INDEX_SIZE = 3;
/** The tag, its length and the character set. */
const TEXT_OVERHEAD = 3;
const DEFAULT_VALUE_SIZE = 5;
const VALUE_SIZES: Record<number, number> = {
  [PROPERTY.statusFlags]: 3,
  [PROPERTY.units]: 2,
  [PROPERTY.activeText]: 15,
  [PROPERTY.inactiveText]: 15,
  [PROPERTY.serialNumber]: 30,
  [PROPERTY.stateText]: 80,
  // Twelve free slots and four Real values.
  [PROPERTY.priorityArray]: 32,
};
const INITIAL_NAME_LENGTH = 32;
const NAME_LENGTH_MARGIN = 2;

/** Predicts the bytes that a device needs for its ReadPropertyMultiple replies. */
export class ReplySizeEstimator {
  private nameLength = INITIAL_NAME_LENGTH;

  /** `previous` is the reference before `reference` in the request. */
  estimateSize(reference: PropertyReference, previous: PropertyReference | undefined): number {
    const isNewObject = !previous || !isSameObject(previous.object, reference.object);
    const valueSize =
      reference.property === PROPERTY.objectName
        ? TEXT_OVERHEAD + this.nameLength
        : (VALUE_SIZES[reference.property] ?? DEFAULT_VALUE_SIZE);
    const indexSize = reference.arrayIndex === undefined ? 0 : ARRAY_INDEX_SIZE;
    return (isNewObject ? OBJECT_OVERHEAD : 0) + PROPERTY_OVERHEAD + indexSize + valueSize;
  }

  /** Neighbouring objects have similar names, so the last reply predicts the next. */
  recordReply(references: PropertyReference[], results: PropertyResult[]): void {
    const nameLengths = results
      .filter((_, index) => references[index]?.property === PROPERTY.objectName)
      .map(result => strToU8(getText(getFirstValue(result)) ?? '').length);
    if (nameLengths.length > 0) {
      const totalLength = nameLengths.reduce((sum, length) => sum + length);
      this.nameLength = totalLength / nameLengths.length + NAME_LENGTH_MARGIN;
    }
  }
}
