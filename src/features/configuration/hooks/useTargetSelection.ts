import { useMemo, useState } from 'react';

import type { Controller } from '@/shared/database/schema/controllers';
import { matchesSearch, sortNaturally } from '@/shared/domain/text';
import type { Option } from '@/shared/ui';

import { type ControllerFields, getDefaultControllerName } from '../domain/configuration';
import { getControllerFields } from '../domain/exportConfiguration';
import type { ImportViewModel } from './useImportScreen';

export type TargetSelection = ReturnType<typeof useTargetSelection>;

function buildOptions(allLabel: string, values: (string | undefined)[]): Option<string | null>[] {
  const distinctValues = [...new Set(values)].filter(value => value !== undefined);
  return [
    { value: null, label: allLabel },
    ...sortNaturally(distinctValues, String).map(value => ({ value, label: value })),
  ];
}

/** Filters the controllers of the project and of the import, which can receive a point list. */
export function useTargetSelection(
  { source, targetInstances, setTargetInstances }: ImportViewModel,
  projectControllers: Controller[],
) {
  const [searchText, setSearchText] = useState('');
  const [floor, setFloor] = useState<string | null>(null);
  const [equipmentType, setEquipmentType] = useState<string | null>(null);
  const selectedInstances = useMemo(() => new Set(targetInstances), [targetInstances]);
  const candidates = useMemo(() => {
    const allFields = [
      ...source.controllers.map(({ fields }) => fields),
      ...projectControllers.map(getControllerFields),
    ];
    const fieldsByInstance = new Map(allFields.map(fields => [fields.deviceInstance, fields]));
    return sortNaturally(
      [...fieldsByInstance.values()].map(fields => ({
        ...fields,
        name: fields.name ?? getDefaultControllerName(fields),
      })),
      ({ name }) => name,
    );
  }, [source, projectControllers]);

  return {
    candidates,
    matches: candidates.filter(
      candidate =>
        (floor === null || candidate.floor === floor) &&
        (equipmentType === null || candidate.equipmentType === equipmentType) &&
        matchesSearch(
          searchText,
          candidate.name,
          candidate.deviceInstance,
          candidate.model ?? null,
          candidate.location ?? null,
        ),
    ),
    listPointCount: source.points.filter(point => point.deviceInstance === null).length,
    searchText,
    setSearchText,
    floor,
    setFloor,
    floorOptions: buildOptions(
      'All floors',
      candidates.map(candidate => candidate.floor),
    ),
    equipmentType,
    setEquipmentType,
    typeOptions: buildOptions(
      'All types',
      candidates.map(candidate => candidate.equipmentType),
    ),
    selectedInstances,
    setSelected(controllers: ControllerFields[], isSelected: boolean): void {
      const instances = new Set(controllers.map(({ deviceInstance }) => deviceInstance));
      const otherInstances = targetInstances.filter(instance => !instances.has(instance));
      setTargetInstances(isSelected ? [...otherInstances, ...instances] : otherInstances);
    },
  };
}
