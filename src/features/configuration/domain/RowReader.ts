import type { ObjectType } from '@/shared/database/schema/points';
import {
  MAX_CONTROLLER_LENGTHS,
  MAX_INSTANCE,
  MAX_NETWORK_NUMBER,
  MAX_POINT_LENGTHS,
} from '@/shared/domain/configurationLimits';

import {
  InvalidRowError,
  normalizeDecimalComma,
  parseBoolean,
  parseFormattedInteger,
  parseInteger,
  parseText,
  parseToleranceCell,
  quoteValue,
  unescapeFormula,
  unescapeNiagaraName,
} from './cellValues';
import { type Column, COLUMNS, type ColumnMapping } from './columns';
import type { Companions } from './companions';
import type { ControllerFields, PointFields } from './configuration';
import type { TableLayout } from './layout';
import { type ObjectKind, parseObjectKind, splitObjectId } from './parseObjectType';
import { parseStateTexts, requireValidStateTexts } from './parseStateTexts';
import { parseUnits } from './parseUnits';
import { normalizeName } from './table';

/** Types and units repeat on most rows, so each distinct text is parsed once. */
function memoize<Result>(parse: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    let result = results.get(text);
    if (result === undefined) {
      result = parse(text);
      results.set(text, result);
    }
    return result;
  };
}

/** Reads typed fields from the rows of one table. Its methods throw InvalidRowError. */
export class RowReader {
  private readonly columns: ColumnMapping;
  private readonly parseObjectKind = memoize(parseObjectKind);
  private readonly parseUnits = memoize(text => parseUnits(text, this.companions.unitNamesByCode));
  private readonly isPresentValue = memoize(
    text => text === '' || normalizeName(text) === 'presentvalue',
  );

  constructor(
    private readonly layout: TableLayout,
    private readonly companions: Companions,
  ) {
    this.columns = layout.mapping;
  }

  getCell(cells: string[], index: number | undefined): string {
    const cell = index === undefined ? undefined : cells[index];
    if (!cell) {
      return '';
    }
    const text = cell.trim();
    // Only our CSV export escapes formulas. JSON, whose header is separate, has no escapes.
    return text[0] === "'" && !this.layout.table.header ? unescapeFormula(text) : text;
  }

  /** Returns null if the row has no point columns filled in. */
  readObject(cells: string[]): { kind: ObjectKind; instance: string } | null {
    const { columns } = this;
    const type = this.getCell(cells, columns.objectType);
    const objectId = this.getCell(cells, columns.objectId);
    const instance = this.getCell(cells, columns.objectInstance);
    if (!this.isPresentValue(this.getCell(cells, columns.property))) {
      return { kind: 'other', instance };
    }
    if (objectId !== '') {
      const parts = splitObjectId(objectId);
      if (parts) {
        return { kind: this.parseObjectKind(parts.type), instance: parts.instance };
      }
      if (type === '' || this.layout.format === 'niagara') {
        throw new InvalidRowError(
          `${COLUMNS.objectId.label} ${quoteValue(objectId)} must be a type and an instance, such as AI:1.`,
        );
      }
    } else if (this.layout.format === 'niagara') {
      // Folders and station-only points have no BACnet object.
      return { kind: 'other', instance };
    }
    if (type === '' && instance === '' && this.getCell(cells, columns.pointName) === '') {
      return null;
    }
    return { kind: this.parseObjectKind(type), instance: instance || objectId };
  }

  readPoint(cells: string[], objectType: ObjectType, instance: string): PointFields {
    const { columns } = this;
    const lengths = MAX_POINT_LENGTHS;
    const name = this.getCell(cells, columns.pointName);
    const units = this.parseUnits(this.getCell(cells, columns.units));
    const tolerance = this.readDecimal(cells, columns.tolerance, 'tolerance', lengths.tolerance);
    return {
      objectType,
      objectInstance: parseInteger(instance, 'objectInstance', MAX_INSTANCE),
      externalId: this.readText(cells, columns.pointId, 'pointId', lengths.externalId),
      name: parseText(
        this.layout.format === 'niagara' ? unescapeNiagaraName(name).trim() : name,
        'pointName',
        lengths.name,
      ),
      description: this.readText(cells, columns.description, 'description', lengths.description),
      units: parseText(units, 'units', lengths.units),
      expectedValue: this.readDecimal(
        cells,
        columns.expectedValue,
        'expectedValue',
        lengths.expectedValue,
      ),
      terminal: this.readText(cells, columns.terminal, 'terminal', lengths.terminal),
      signalType: this.readText(cells, columns.signalType, 'signalType', lengths.signalType),
      stateTexts: this.readStateTexts(cells),
      tolerance: tolerance && parseToleranceCell(tolerance, units),
      isProtected: parseBoolean(this.getCell(cells, columns.isProtected), 'isProtected'),
    };
  }

  /** A device object's row holds the controller's name and ID in the point columns. */
  readController(
    cells: string[],
    deviceInstance: number,
    isDeviceObject: boolean,
  ): ControllerFields {
    const { columns } = this;
    const lengths = MAX_CONTROLLER_LENGTHS;
    const idIndex = columns.controllerId ?? (isDeviceObject ? columns.pointId : undefined);
    const nameIndex = columns.controllerName ?? (isDeviceObject ? columns.pointName : undefined);
    const networkNumber = this.getCell(cells, columns.networkNumber);
    return {
      deviceInstance,
      externalId: this.readText(cells, idIndex, 'controllerId', lengths.externalId),
      name: this.readText(cells, nameIndex, 'controllerName', lengths.name),
      model: this.readText(cells, columns.model, 'model', lengths.model),
      networkNumber:
        networkNumber === ''
          ? undefined
          : parseInteger(networkNumber, 'networkNumber', MAX_NETWORK_NUMBER),
      ipAddress: this.readText(cells, columns.ipAddress, 'ipAddress', lengths.ipAddress),
      macAddress: this.readText(cells, columns.macAddress, 'macAddress', lengths.macAddress),
      floor: this.readText(cells, columns.floor, 'floor', lengths.floor),
      location: this.readText(cells, columns.location, 'location', lengths.location),
      labelCode: this.readText(cells, columns.labelCode, 'labelCode', lengths.labelCode),
      equipmentType: this.readText(
        cells,
        columns.equipmentType,
        'equipmentType',
        lengths.equipmentType,
      ),
    };
  }

  private readText(
    cells: string[],
    index: number | undefined,
    column: Column,
    maxLength: number,
  ): string | undefined {
    return index === undefined
      ? undefined
      : parseText(this.getCell(cells, index), column, maxLength);
  }

  private readDecimal(
    cells: string[],
    index: number | undefined,
    column: Column,
    maxLength: number,
  ): string | undefined {
    const text = this.readText(cells, index, column, maxLength);
    return text && normalizeDecimalComma(text);
  }

  /** A reference that the companion file lacks is no error: the point has no state texts then. */
  private readStateTexts(cells: string[]): string[] | undefined {
    const text =
      this.getCell(cells, this.columns.stateTexts) ||
      this.getCell(cells, this.columns.stateTextReference);
    if (text === '') {
      return undefined;
    }
    const reference = parseFormattedInteger(text);
    const stateTexts = Number.isNaN(reference)
      ? parseStateTexts(text)
      : this.companions.stateTextsByReference.get(reference);
    requireValidStateTexts(stateTexts ?? []);
    return stateTexts;
  }
}
