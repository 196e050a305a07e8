import { z } from 'zod';

import { toleranceSchema } from '@/features/points';
import type { Controller } from '@/shared/database/schema/controllers';
import type { ObjectType, Point } from '@/shared/database/schema/points';
import {
  MAX_CONTROLLER_LENGTHS,
  MAX_INSTANCE,
  MAX_NETWORK_NUMBER,
  MAX_POINT_LENGTHS,
  MAX_STATE_COUNT,
  MAX_STATE_TEXT_LENGTH,
} from '@/shared/domain/configurationLimits';
import {
  isIpAddress,
  optionalInteger,
  optionalText,
  requiredInteger,
  requiredText,
} from '@/shared/domain/formFields';
import { OBJECT_TYPES } from '@/shared/domain/objectTypes';

export const controllerFormSchema = z.object({
  name: requiredText(MAX_CONTROLLER_LENGTHS.name, 'Enter a name.'),
  deviceInstance: requiredInteger(MAX_INSTANCE),
  model: optionalText(MAX_CONTROLLER_LENGTHS.model),
  equipmentType: optionalText(MAX_CONTROLLER_LENGTHS.equipmentType),
  floor: optionalText(MAX_CONTROLLER_LENGTHS.floor),
  location: optionalText(MAX_CONTROLLER_LENGTHS.location),
  ipAddress: optionalText(MAX_CONTROLLER_LENGTHS.ipAddress).refine(
    text => text === null || isIpAddress(text),
    'Enter an address such as 10.0.4.21.',
  ),
  networkNumber: optionalInteger(MAX_NETWORK_NUMBER),
  macAddress: optionalText(MAX_CONTROLLER_LENGTHS.macAddress),
  labelCode: optionalText(MAX_CONTROLLER_LENGTHS.labelCode),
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
  name: requiredText(MAX_POINT_LENGTHS.name, 'Enter a name.'),
  description: optionalText(MAX_POINT_LENGTHS.description),
  objectType: z.enum(Object.keys(OBJECT_TYPES) as ObjectType[]),
  objectInstance: requiredInteger(MAX_INSTANCE),
  units: optionalText(MAX_POINT_LENGTHS.units),
  expectedValue: optionalText(MAX_POINT_LENGTHS.expectedValue),
  tolerance: toleranceSchema,
  terminal: optionalText(MAX_POINT_LENGTHS.terminal),
  signalType: optionalText(MAX_POINT_LENGTHS.signalType),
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
    .pipe(z.array(z.string()).max(MAX_STATE_COUNT, `Use at most ${MAX_STATE_COUNT} states.`))
    .refine(
      lines => lines.every(line => line.length <= MAX_STATE_TEXT_LENGTH),
      `Use at most ${MAX_STATE_TEXT_LENGTH} characters for each state.`,
    )
    .transform(lines => (lines.length > 0 ? lines : null)),
  isProtected: z.boolean(),
});

export type PointFormValues = z.input<typeof pointFormSchema>;
export type PointFields = z.output<typeof pointFormSchema>;

/** Otherwise the form hides the field and keeps it empty, so that no hidden error blocks saving. */
export function hasTolerance(objectType: ObjectType): boolean {
  return OBJECT_TYPES[objectType].valueKind === 'analog';
}

export function getPointFormValues(point: Point | null): PointFormValues {
  return {
    name: point?.name ?? '',
    description: point?.description ?? '',
    objectType: point?.objectType ?? 'AI',
    objectInstance: String(point?.objectInstance ?? ''),
    units: point?.units ?? '',
    expectedValue: point?.expectedValue ?? '',
    tolerance: point && hasTolerance(point.objectType) ? (point.tolerance ?? '') : '',
    terminal: point?.terminal ?? '',
    signalType: point?.signalType ?? '',
    stateTexts: point?.stateTexts?.join('\n') ?? '',
    isProtected: point?.isProtected ?? false,
  };
}
