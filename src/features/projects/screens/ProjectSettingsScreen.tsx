import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { ProjectScreenProps } from '@/shared/navigation/routes';
import { Badge, Button, Card, IconButton, Panel, Text } from '@/shared/ui';

import { ProjectFormSheet } from '../components/ProjectFormSheet';
import { ProjectScreen } from '../components/ProjectScreen';
import { ProjectNetworkSheet, ProjectStatusSheet } from '../components/ProjectSettingsSheets';
import { useProjectSettingsScreen } from '../hooks/useProjectSettingsScreen';

export function ProjectSettingsScreen({ navigation }: ProjectScreenProps<'ProjectSettings'>) {
  const { project, canEdit, canChangeStatus, sheetType, openSheet, closeSheet, updateAction } =
    useProjectSettingsScreen();
  const isClosed = project.status === 'closed';
  const sheetProps = { project, updateAction, onClose: closeSheet };

  return (
    <ProjectScreen title="Project settings" subtitle={project.name} onBack={navigation.goBack}>
      <ScrollView contentContainerClassName="w-full max-w-3xl gap-3 self-center">
        <SettingsCard
          title="Details"
          accessory={
            canEdit && (
              <IconButton label="Edit details" icon={Pencil} onPress={() => openSheet('details')} />
            )
          }
        >
          <SettingValue label="Name" value={project.name} />
          <SettingValue label="Site" value={project.siteName} />
        </SettingsCard>
        <SettingsCard
          title="BACnet network"
          accessory={
            canEdit && (
              <IconButton label="Edit network" icon={Pencil} onPress={() => openSheet('network')} />
            )
          }
        >
          <SettingValue label="UDP port" value={String(project.bacnetPort)} />
          <SettingValue label="BBMD address" value={project.bbmdAddress} />
        </SettingsCard>
        <SettingsCard
          title="Status"
          accessory={
            <Badge
              label={isClosed ? 'Closed' : 'Active'}
              tone={isClosed ? 'neutral' : 'success'}
              icon={isClosed ? Lock : LockOpen}
            />
          }
        >
          <Text variant="caption" className="min-w-56 flex-1">
            A closed project is read-only for everyone. Its records, photos and reports stay
            available.
            {!canChangeStatus && ' Ask your lead to change these settings.'}
          </Text>
          {canChangeStatus && (
            <Button
              label={isClosed ? 'Reopen project' : 'Close project'}
              variant={isClosed ? 'primary' : 'destructiveOutline'}
              onPress={() => openSheet('status')}
            />
          )}
        </SettingsCard>
      </ScrollView>
      {sheetType === 'details' && (
        <ProjectFormSheet project={project} saveAction={updateAction} onClose={closeSheet} />
      )}
      {sheetType === 'network' && <ProjectNetworkSheet {...sheetProps} />}
      {sheetType === 'status' && <ProjectStatusSheet {...sheetProps} />}
    </ProjectScreen>
  );
}

function SettingsCard({
  title,
  accessory,
  children,
}: {
  title: string;
  accessory: ReactNode;
  children: ReactNode;
}) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="heading" className="shrink">
          {title}
        </Text>
        {accessory}
      </View>
      <View className="flex-row flex-wrap items-center gap-3">{children}</View>
    </Card>
  );
}

function SettingValue({ label, value }: { label: string; value: string | null }) {
  return (
    <Panel className="min-w-56 flex-1 self-stretch py-3">
      <Text variant="overline">{label}</Text>
      {value ? <Text variant="strong">{value}</Text> : <Text tone="muted">Not set</Text>}
    </Panel>
  );
}
