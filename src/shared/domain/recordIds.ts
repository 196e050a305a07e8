/** IDs derived from content, so that two offline devices that add the same item make one record. */
import { v5 as uuidV5 } from 'uuid';

import { formatObjectIdentifier, type ObjectIdentifier } from './objectTypes';

export function deriveControllerId(projectId: string, deviceInstance: number): string {
  return uuidV5(`controller:${deviceInstance}`, projectId);
}

export function derivePointId(controllerId: string, object: ObjectIdentifier): string {
  return uuidV5(`point:${formatObjectIdentifier(object)}`, controllerId);
}

export function deriveMemberId(projectId: string, userId: string): string {
  return uuidV5(`member:${userId}`, projectId);
}

export function deriveDefaultTemplateId(projectId: string, templateKey: string): string {
  return uuidV5(`template:${templateKey}`, projectId);
}

export function deriveDefaultItemId(templateId: string, itemKey: string): string {
  return uuidV5(`item:${itemKey}`, templateId);
}

export function deriveResponseId(controllerId: string, itemId: string): string {
  return uuidV5(`response:${itemId}`, controllerId);
}
