import { FlashList } from '@shopify/flash-list';
import Cpu from 'lucide-react-native/icons/cpu';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Pressable, View } from 'react-native';

import { formatCount } from '@/shared/domain/text';
import { Badge, Button, Card, Icon, IconButton, mergeClasses, Text } from '@/shared/ui';

import type { DeviceRow } from '../domain/liveRows';

interface DeviceListProps {
  rows: DeviceRow[];
  selectedInstance: number;
  isSearching: boolean;
  className?: string;
  onSelect: (instance: number) => void;
  onSearch: () => void;
  onEnterAddress: () => void;
}

export function DeviceList({
  rows,
  selectedInstance,
  isSearching,
  className,
  onSelect,
  onSearch,
  onEnterAddress,
}: DeviceListProps) {
  return (
    <Card className={mergeClasses('overflow-hidden p-0', className)}>
      <View className="flex-row items-center gap-2 py-3 pl-5 pr-3">
        <View className="flex-1">
          <Text variant="strong">On this network</Text>
          <Text variant="caption">{`${formatCount(rows.length, 'device')}${isSearching ? ' so far…' : ''}`}</Text>
        </View>
        <IconButton
          label="Search again"
          icon={RefreshCw}
          isDisabled={isSearching}
          onPress={onSearch}
        />
      </View>
      <FlashList
        data={rows}
        extraData={selectedInstance}
        keyExtractor={row => String(row.instance)}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <DeviceListRow
            row={item}
            isSelected={item.instance === selectedInstance}
            onPress={() => onSelect(item.instance)}
          />
        )}
      />
      <Button
        label="Enter address"
        icon={Plus}
        variant="secondary"
        className="m-3"
        onPress={onEnterAddress}
      />
    </Card>
  );
}

function DeviceListRow({
  row,
  isSelected,
  onPress,
}: {
  row: DeviceRow;
  isSelected: boolean;
  onPress: () => void;
}) {
  const { instance, devices, controller } = row;
  const name = controller?.name ?? `Device ${instance}`;
  const address = devices[0]?.address;
  const location = address?.route
    ? `Net ${address.route.network}, MAC ${address.route.mac.join('.')}`
    : address?.host;
  return (
    <Pressable
      role="button"
      aria-label={controller ? `${name}, device ${instance}` : name}
      aria-selected={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'mx-2 min-h-[60px] flex-row items-center gap-3 rounded-xl px-3 py-2 active:opacity-70',
        isSelected && 'bg-accent',
      )}
    >
      <Icon icon={Cpu} color={isSelected ? 'accent-foreground' : 'muted-foreground'} />
      <View className="flex-1">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="strong" numberOfLines={2} className="min-w-0 shrink">
            {name}
          </Text>
          {devices.length > 1 ? (
            <Badge label="Clash" tone="destructive" />
          ) : (
            !controller && <Badge label="Not in project" />
          )}
        </View>
        <Text
          variant="caption"
          numberOfLines={1}
          className={mergeClasses(isSelected && 'text-accent-foreground')}
        >
          {`${instance} · ${devices.length > 1 ? `${devices.length} addresses` : location}`}
        </Text>
      </View>
    </Pressable>
  );
}
