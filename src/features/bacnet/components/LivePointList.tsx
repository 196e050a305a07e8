import { FlashList } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ListX from 'lucide-react-native/icons/list-x';
import { useState } from 'react';
import { View } from 'react-native';

import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { formatCount } from '@/shared/domain/text';
import {
  Banner,
  Button,
  ConfirmSheet,
  LoadingState,
  mergeClasses,
  SearchField,
  StateMessage,
  Text,
  useIsWide,
} from '@/shared/ui';

import type { LiveControllerModel } from '../hooks/useLiveControllerScreen';
import { useNow } from '../hooks/useNow';
import { CommandSheet } from './CommandSheet';
import { COLUMN_CLASSES, LivePointRow } from './LivePointRow';
import { NoMatchingPoints } from './NoMatchingPoints';

/** A narrower list, as beside the device list on a small tablet, stacks each row instead. */
const MIN_TABLE_WIDTH = 640;

export function LivePointList({ model }: { model: LiveControllerModel }) {
  const { rows, allRows, commands, deviceObjects, toggleProtection } = model;
  const isWide = useIsWide();
  const [listWidth, setListWidth] = useState<number | null>(null);
  const isTable = listWidth === null ? isWide : listWidth >= MIN_TABLE_WIDTH;
  const now = useNow(rows.length > 0);
  const [sheet, setSheet] = useState<{ type: 'command' | 'unprotect'; key: string } | null>(null);
  const sheetRow = allRows.find(row => row.key === sheet?.key);
  const unprotectedPoint = sheet?.type === 'unprotect' && sheetRow?.point;
  const commandedKeys = commands.heldCommands.map(({ target }) => formatObjectIdentifier(target));
  const closeSheet = () => setSheet(null);

  return (
    <>
      <View
        className="flex-row items-center gap-4 p-3"
        onLayout={event => setListWidth(event.nativeEvent.layout.width)}
      >
        <SearchField
          label="Search points"
          value={model.searchText}
          onChange={model.setSearchText}
          className="flex-1"
        />
        <Text variant="caption" className="pr-2">
          {deviceObjects.isLoading
            ? `Reading… ${deviceObjects.objects.length}`
            : formatCount(rows.length, 'point')}
        </Text>
      </View>
      {deviceObjects.errorMessage && (
        <Banner
          tone="destructive"
          icon={CircleAlert}
          title="Couldn’t read the object list"
          message={deviceObjects.errorMessage}
          className="mx-3 mb-3"
        >
          <Button label="Try again" variant="secondary" onPress={model.link.retry} />
        </Banner>
      )}
      {rows.length === 0 ? (
        <EmptyPointList model={model} />
      ) : (
        <>
          {isTable && (
            <View className="flex-row gap-3 pb-2 pl-5 pr-3">
              <Text variant="overline" className="flex-1">
                Point
              </Text>
              <Text
                variant="overline"
                className={mergeClasses('text-right', COLUMN_CLASSES.expected)}
              >
                Expected
              </Text>
              <Text variant="overline" className={mergeClasses('text-right', COLUMN_CLASSES.live)}>
                Live
              </Text>
              <View className={COLUMN_CLASSES.actions} />
            </View>
          )}
          <FlashList
            role="list"
            data={rows}
            keyExtractor={row => row.key}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item: row }) => {
              const { point, key } = row;
              const onToggleProtection = () =>
                point?.isProtected
                  ? setSheet({ type: 'unprotect', key })
                  : point && toggleProtection.run(point);
              return (
                <LivePointRow
                  row={row}
                  now={now}
                  isTable={isTable}
                  isCommanded={commandedKeys.includes(key)}
                  onCommand={
                    model.canCommand ? () => setSheet({ type: 'command', key }) : undefined
                  }
                  onToggleProtection={model.canProtect && point ? onToggleProtection : undefined}
                />
              );
            }}
          />
        </>
      )}
      {sheet?.type === 'command' && sheetRow && (
        <CommandSheet commands={commands} point={sheetRow} onClose={closeSheet} />
      )}
      {unprotectedPoint && (
        <ConfirmSheet
          title={`Unprotect ${unprotectedPoint.name}?`}
          message="Every technician on this project will be able to command it."
          confirmLabel="Unprotect"
          onConfirm={() => {
            toggleProtection.run(unprotectedPoint);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function EmptyPointList({ model }: { model: LiveControllerModel }) {
  if (model.allRows.length > 0) {
    return <NoMatchingPoints onShowAll={() => model.setSearchText('')} />;
  }
  if (model.deviceObjects.isLoading) {
    return <LoadingState label="Reading the object list…" />;
  }
  return model.deviceObjects.errorMessage ? null : (
    <StateMessage
      icon={ListX}
      title="No points on this device"
      message="It may be a router, or its program may not be loaded yet."
    />
  );
}
