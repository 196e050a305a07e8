import { z } from 'zod';

import type { Controller } from '@/shared/database/schema/controllers';
import type { ObjectType, Point } from '@/shared/database/schema/points';
import {
  isIpAddress,
  optionalInteger,
  optionalText,
  requiredInteger,
  requiredText,
} from '@/shared/domain/formFields';
import { OBJECT_TYPES } from '@/shared/domain/objectTypes';

const MAX_INSTANCE = 4194302;
const MAX_NETWORK_NUMBER = 65534;

export const controllerFormSchema = z.object({
  name: requiredText(255, 'Enter a name.'),
  deviceInstance: requiredInteger(MAX_INSTANCE),
  model: optionalText(120),
  equipmentType: optionalText(120),
  floor: optionalText(64),
  location: optionalText(255),
  ipAddress: optionalText(64).refine(
    text => text === null || isIpAddress(text),
    'Enter an address such as 10.0.4.21.',
  ),
  networkNumber: optionalInteger(MAX_NETWORK_NUMBER),
  macAddress: optionalText(64),
  labelCode: optionalText(120),
});

export type ControllerFormValues = z.input<typeof controllerFormSchema>;
export type ControllerFields = z.output<typeof controllerFormSchema>;

export function getControllerFormValues(controller: Controller | null): ControllerFormValues {
  return {
    name: controller?.name ?? '',
    deviceInstance: String(controller?.deviceInstance ?? ''),
    model: controller?.model ?? '',
    equipmentType: controller?.equipmentType ?? '',
    floor: controller?.floor ?? '',
    location: controller?.location ?? '',
    ipAddress: controller?.ipAddress ?? '',
    networkNumber: String(controller?.networkNumber ?? ''),
    macAddress: controller?.macAddress ?? '',
    labelCode: controller?.labelCode ?? '',
  };
}

export const pointFormSchema = z.object({
  name: requiredText(255, 'Enter a name.'),
  description: optionalText(500),
  objectType: z.enum(Object.keys(OBJECT_TYPES) as ObjectType[]),
  objectInstance: requiredInteger(MAX_INSTANCE),
  units: optionalText(64),
  expectedValue: optionalText(120),
  tolerance: optionalText(32),
  terminal: optionalText(64),
  signalType: optionalText(120),
  // One state per line.
  stateTexts: z
    .string()
    .transform(text =>
      text.trim() === ''
        ? []
        : text
            .trimEnd()
            .split('\n')
            .map(line => line.trim()),
    )
    .pipe(z.array(z.string()).max(256, 'Use at most 256 states.'))
    .refine(
      lines => lines.every(line => line.length <= 120),
      'Use at most 120 characters for each state.',
    )
    .transform(lines => (lines.length > 0 ? lines : null)),
  isProtected: z.boolean(),
});

export type PointFormValues = z.input<typeof pointFormSchema>;
export type PointFields = z.output<typeof pointFormSchema>;

export function getPointFormValues(point: Point | null): PointFormValues {
  return {
    name: point?.name ?? '',
    description: point?.description ?? '',
    objectType: point?.objectType ?? 'AI',
    objectInstance: String(point?.objectInstance ?? ''),
    units: point?.units ?? '',
    expectedValue: point?.expectedValue ?? '',
    tolerance: point?.tolerance ?? '',
    terminal: point?.terminal ?? '',
    signalType: point?.signalType ?? '',
    stateTexts: point?.stateTexts?.join('\n') ?? '',
    isProtected: point?.isProtected ?? false,
  };
}
