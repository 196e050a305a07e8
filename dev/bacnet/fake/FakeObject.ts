import { PROPERTY } from '@/features/bacnet/domain/codec/constants';
import type { EncodableValue } from '@/features/bacnet/domain/codec/values';
import { toPresentValue } from '@/features/bacnet/domain/objectProperties';
import { PRIORITY_COUNT } from '@/features/bacnet/domain/priorities';
import type { StatusFlags } from '@/features/bacnet/domain/readings';
import { OBJECT_TYPES, type ObjectIdentifier } from '@/shared/domain/objectTypes';
import { ENGINEERING_UNITS } from '@/shared/domain/units';

const NO_UNITS_CODE = 95;
const DRIFT_PERIOD_MS = 40_000;

export interface FakeObjectOptions extends ObjectIdentifier {
  name: string;
  /** The input's value, or the relinquish default. */
  value: number;
  units?: string | null;
  stateTexts?: string[] | null;
  /** Defaults to true for outputs and values. */
  isCommandable?: boolean;
  /** An analog value swings slowly by this much around `value`. */
  driftAmplitude?: number;
}

export function getUnitCode(units: string | null | undefined): number {
  return ENGINEERING_UNITS.find(([, , symbol]) => symbol === units)?.[0] ?? NO_UNITS_CODE;
}

export class FakeObject {
  value: number;
  driftAmplitude: number;
  /** Slots for priorities 1 to 16, or null if the object is not commandable. */
  readonly priorityArray: (number | null)[] | null;
  readonly flags: StatusFlags = {
    isInAlarm: false,
    isFaulted: false,
    isOverridden: false,
    isOutOfService: false,
  };
  /** Changes a written value, as a controller that rounds or limits does. */
  adjustWrittenValue = (value: number): number => value;

  constructor(readonly options: FakeObjectOptions) {
    const { isCommandable = OBJECT_TYPES[options.objectType].direction !== 'input' } = options;
    this.value = options.value;
    this.driftAmplitude = options.driftAmplitude ?? 0;
    this.priorityArray = isCommandable ? Array<null>(PRIORITY_COUNT).fill(null) : null;
  }

  get presentValue(): number {
    const phase = (2 * Math.PI * Date.now()) / DRIFT_PERIOD_MS + this.options.objectInstance;
    const commandedValue = this.priorityArray?.find(slot => slot !== null);
    return commandedValue ?? this.value + this.driftAmplitude * Math.sin(phase);
  }

  getSlot(priority: number): number | null {
    return this.priorityArray?.[priority - 1] ?? null;
  }

  /** Also stages an operator's override. */
  setSlot(priority: number, value: number | null): void {
    if (!this.priorityArray) {
      throw new Error(`${this.options.name} is not commandable.`);
    }
    this.priorityArray[priority - 1] = value;
  }

  /** Returns undefined for a property that the object lacks. */
  readProperty(property: number): EncodableValue[] | undefined {
    const { objectType, name, units, stateTexts } = this.options;
    const { valueKind } = OBJECT_TYPES[objectType];
    const texts = stateTexts?.map((value): EncodableValue => ({ type: 'characterString', value }));
    switch (property) {
      case PROPERTY.objectName:
        return [{ type: 'characterString', value: name }];
      case PROPERTY.presentValue:
        return [toPresentValue(objectType, this.presentValue)];
      case PROPERTY.statusFlags: {
        const { isInAlarm, isFaulted, isOverridden, isOutOfService } = this.flags;
        return [{ type: 'bitString', value: [isInAlarm, isFaulted, isOverridden, isOutOfService] }];
      }
      case PROPERTY.priorityArray:
        return this.priorityArray?.map(slot =>
          slot === null ? { type: 'null' } : toPresentValue(objectType, slot),
        );
      case PROPERTY.units:
        return valueKind === 'analog'
          ? [{ type: 'enumerated', value: getUnitCode(units) }]
          : undefined;
      case PROPERTY.inactiveText:
        return valueKind === 'binary' ? texts?.slice(0, 1) : undefined;
      case PROPERTY.activeText:
        return valueKind === 'binary' ? texts?.slice(1, 2) : undefined;
      case PROPERTY.stateText:
        return valueKind === 'multiState' ? texts : undefined;
      default:
        return undefined;
    }
  }
}
