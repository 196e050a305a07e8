import type { ObjectType } from '@/shared/database/schema/points';

interface ObjectTypeInfo {
  /** BACnetObjectType in ASHRAE 135. */
  code: number;
  label: string;
  valueKind: 'analog' | 'binary' | 'multiState';
  direction: 'input' | 'output' | 'value';
}

export const OBJECT_TYPES: Record<ObjectType, ObjectTypeInfo> = {
  AI: { code: 0, label: 'Analog input', valueKind: 'analog', direction: 'input' },
  AO: { code: 1, label: 'Analog output', valueKind: 'analog', direction: 'output' },
  AV: { code: 2, label: 'Analog value', valueKind: 'analog', direction: 'value' },
  BI: { code: 3, label: 'Binary input', valueKind: 'binary', direction: 'input' },
  BO: { code: 4, label: 'Binary output', valueKind: 'binary', direction: 'output' },
  BV: { code: 5, label: 'Binary value', valueKind: 'binary', direction: 'value' },
  MSI: { code: 13, label: 'Multi-state input', valueKind: 'multiState', direction: 'input' },
  MSO: { code: 14, label: 'Multi-state output', valueKind: 'multiState', direction: 'output' },
  MSV: { code: 19, label: 'Multi-state value', valueKind: 'multiState', direction: 'value' },
};

export interface ObjectIdentifier {
  objectType: ObjectType;
  objectInstance: number;
}

export function formatObjectIdentifier({ objectType, objectInstance }: ObjectIdentifier): string {
  return `${objectType}:${objectInstance}`;
}

export function isPhysicalPoint(objectType: ObjectType): boolean {
  return OBJECT_TYPES[objectType].direction !== 'value';
}
