import { formatObjectIdentifier } from '@/shared/domain/objectTypes';

import { InvalidRowError, quoteValue } from './cellValues';
import {
  type ControllerFields,
  getDefaultControllerName,
  getObjectKey,
  type ImportedConfiguration,
  type ImportedController,
  type ImportedPoint,
  type RowError,
  type RowLocation,
} from './configuration';
import { forEachWithProgress, type ReportProgress } from './progress';

export interface KnownController {
  deviceInstance: number;
  externalId?: string;
  name?: string;
}

const AMBIGUOUS = -1;

/** Collects the rows of all tables of an import and applies the rules that span rows. */
export class ConfigurationBuilder {
  ignoredCount = 0;
  private readonly errors: RowError[] = [];
  private readonly controllersByInstance = new Map<number, ImportedController>();
  private readonly instancesWithOwnRow = new Set<number>();
  private readonly points: ImportedPoint[] = [];
  private readonly controllerReferences = new Map<ImportedPoint, string>();

  constructor(private readonly projectControllers: readonly KnownController[]) {}

  addError({ tableName, row }: RowLocation, message: string): void {
    this.errors.push({ tableName, row, message });
  }

  /** A controller has at most one row of its own, and can be repeated on the rows of its points. */
  addController(controller: ImportedController, hasOwnRow: boolean): void {
    const { fields } = controller;
    const first = this.controllersByInstance.get(fields.deviceInstance);
    if (!first) {
      this.controllersByInstance.set(fields.deviceInstance, controller);
    } else if (
      isOtherController(first.fields, fields) ||
      (hasOwnRow && this.instancesWithOwnRow.has(fields.deviceInstance))
    ) {
      const name = first.fields.name ?? getDefaultControllerName(first.fields);
      throw new InvalidRowError(
        `Device instance ${fields.deviceInstance} is already used by ${quoteValue(name)} ${describeRow(first, controller)}.`,
      );
    } else {
      fillMissingFields(first.fields, fields);
    }
    if (hasOwnRow) {
      this.instancesWithOwnRow.add(fields.deviceInstance);
    }
  }

  /** `controllerReference` is the ID or name of the controller, for a row without a device instance. */
  addPoint(point: ImportedPoint, controllerReference?: string): void {
    this.points.push(point);
    if (controllerReference) {
      this.controllerReferences.set(point, controllerReference);
    }
  }

  /** Runs last, because a point may precede its controller or be in another file. */
  async build(
    tableNames: string[],
    reportProgress: ReportProgress,
  ): Promise<ImportedConfiguration> {
    const controllers = [...this.controllersByInstance.values()];
    const fileControllers = controllers.map(({ fields }) => fields);
    const instancesByReference = new Map([
      ...indexByReference(this.projectControllers),
      ...indexByReference(fileControllers),
    ]);
    const pointsByDevice = new Map<number | null, Map<number, ImportedPoint>>([[null, new Map()]]);
    for (const { deviceInstance } of [...this.projectControllers, ...fileControllers]) {
      pointsByDevice.set(deviceInstance, new Map());
    }

    const points: ImportedPoint[] = [];
    await forEachWithProgress(this.points, reportProgress, point => {
      const reference =
        point.deviceInstance === null ? this.controllerReferences.get(point) : undefined;
      const deviceInstance = reference ? instancesByReference.get(reference) : point.deviceInstance;
      const siblings =
        deviceInstance === undefined ? undefined : pointsByDevice.get(deviceInstance);
      if (deviceInstance === undefined || !siblings) {
        this.addError(point, describeMissingController(reference, deviceInstance));
        return;
      }
      const objectKey = getObjectKey(point.fields);
      const first = siblings.get(objectKey);
      if (first) {
        this.addError(
          point,
          `${formatObjectIdentifier(point.fields)} is already defined ${describeRow(first, point)}.`,
        );
        return;
      }
      point.deviceInstance = deviceInstance;
      siblings.set(objectKey, point);
      points.push(point);
    });

    const errors = this.errors.sort(
      (first, second) =>
        tableNames.indexOf(first.tableName) - tableNames.indexOf(second.tableName) ||
        first.row - second.row,
    );
    return { controllers, points, ignoredCount: this.ignoredCount, errors };
  }
}

function isOtherController(first: ControllerFields, second: ControllerFields): boolean {
  const isDifferent = (firstValue?: string, secondValue?: string): boolean =>
    firstValue !== undefined && secondValue !== undefined && firstValue !== secondValue;
  return isDifferent(first.externalId, second.externalId) || isDifferent(first.name, second.name);
}

function fillMissingFields<Fields extends object>(target: Fields, source: Fields): void {
  for (const key in source) {
    target[key] ??= source[key];
  }
}

/** An ID takes precedence over a name. */
function indexByReference(controllers: readonly KnownController[]): Map<string, number> {
  const indexByField = (field: 'name' | 'externalId'): Map<string, number> => {
    const instances = new Map<string, number>();
    for (const { [field]: reference, deviceInstance } of controllers) {
      if (reference) {
        instances.set(reference, instances.has(reference) ? AMBIGUOUS : deviceInstance);
      }
    }
    return instances;
  };
  return new Map([...indexByField('name'), ...indexByField('externalId')]);
}

function describeMissingController(
  reference: string | undefined,
  deviceInstance: number | null | undefined,
): string {
  if (!reference) {
    return `Device ${deviceInstance} is not a controller in this import or in the project.`;
  }
  return deviceInstance === AMBIGUOUS
    ? `Several controllers are called ${quoteValue(reference)}. Add the device instance to this row.`
    : `Controller ${quoteValue(reference)} is not in this import or in the project.`;
}

function describeRow(location: RowLocation, currentLocation: RowLocation): string {
  const suffix =
    location.tableName === currentLocation.tableName ? '' : ` of ${location.tableName}`;
  return `on row ${location.row}${suffix}`;
}
