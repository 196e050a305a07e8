import { format } from 'date-fns/format';

import type { Controller } from '@/shared/database/schema/controllers';
import { joinDetails } from '@/shared/domain/text';

import type { Cell, Column, Fact } from './reportDocument';
import { STYLES } from './textStyles';

export const MISSING_VALUE = '—';

export function createCell(
  text: string | null | undefined,
  style = STYLES.body,
  detail?: string | null,
): Cell {
  return text ? { text, style, detail } : { text: MISSING_VALUE, style: STYLES.muted, detail };
}

/** `widthsByTitle` is in display order. */
export function createColumns(widthsByTitle: Record<string, number>): Column[] {
  return Object.entries(widthsByTitle).map(([title, width]) => ({ title, width }));
}

/** "Jan 10, 2027 15:04" in the device's time zone. */
export function formatReportTime(isoDateTime: string): string {
  return format(new Date(isoDateTime), 'MMM d, yyyy HH:mm');
}

export function listControllerFacts(controller: Controller): Fact[] {
  const address = joinDetails(
    controller.ipAddress,
    controller.networkNumber !== null && `Network ${controller.networkNumber}`,
    controller.macAddress && `MAC ${controller.macAddress}`,
  );
  return [
    { label: 'Device instance', value: String(controller.deviceInstance) },
    { label: 'Model', value: controller.model || MISSING_VALUE },
    { label: 'Equipment', value: controller.equipmentType || MISSING_VALUE },
    {
      label: 'Location',
      value: joinDetails(controller.floor, controller.location) || MISSING_VALUE,
    },
    { label: 'Address', value: address || MISSING_VALUE },
  ];
}
