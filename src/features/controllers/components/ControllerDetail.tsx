import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { ControllerNotFound } from '@/features/bacnet';
import {
  ChecklistRow,
  isChecklistLocked,
  ReturnedBanner,
  useControllerChecklist,
  type ControllerChecklist,
} from '@/features/checklists';
import { ControllerPunchItems } from '@/features/punch';
import type { InstallStatus } from '@/shared/database/schema/controllers';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { Badge, Button, Card, ErrorBanner, FormScrollView, QueryBoundary, Text } from '@/shared/ui';

import { useControllerDetail, type ControllerDetailModel } from '../hooks/useControllerDetail';
import { HistoryCard, NotesCard } from './ControllerRecordCards';
import { ControllerSheet } from './ControllerSheet';
import { ControllerSummaryCard } from './ControllerSummaryCard';
import { DeleteControllerSheet } from './DeleteSheets';
import { InstallActions } from './InstallActions';
import { getInstallStatusBadge } from './installStatusBadges';
import { AssignSheet, TemplateSheet } from './PlanningSheets';
import { ReturnSheet } from './ReturnSheet';

const LOCKED_CAPTIONS: Partial<Record<InstallStatus, string>> = {
  submitted: 'As submitted, waiting for review',
  approved: 'As approved',
};

interface ControllerDetailProps {
  controllerId: string;
  /** A pane shows the controller's name and status itself; a screen has them in its header. */
  isPane?: boolean;
}

export function ControllerDetail({ controllerId, isPane = false }: ControllerDetailProps) {
  return (
    <View className="flex-1 gap-3">
      <QueryBoundary query={useControllerChecklist(controllerId)}>
        {checklist =>
          checklist ? (
            <LoadedDetail key={controllerId} checklist={checklist} isPane={isPane} />
          ) : (
            <ControllerNotFound />
          )
        }
      </QueryBoundary>
    </View>
  );
}

function LoadedDetail({ checklist, isPane }: { checklist: ControllerChecklist; isPane: boolean }) {
  const model = useControllerDetail(checklist);
  const { controller, sheet, closeSheet } = model;
  const navigation = useProjectNavigation();
  return (
    <>
      {isPane && (
        <View className="flex-row items-center gap-3">
          <Text variant="title" numberOfLines={1} className="shrink text-xl">
            {controller.name}
          </Text>
          <Badge {...getInstallStatusBadge(controller)} />
          <Text variant="caption" numberOfLines={1} className="flex-1 text-right">
            {controller.equipmentType}
          </Text>
        </View>
      )}
      <FormScrollView ref={model.scrollRef} className="flex-1">
        <View ref={model.contentRef} collapsable={false} className="gap-3">
          <ReturnedBanner controller={controller} />
          <ControllerSummaryCard model={model} />
          <ChecklistCard model={model} />
          <NotesCard model={model} />
          <ControllerPunchItems controllerId={controller.id} />
          <HistoryCard controllerId={controller.id} />
        </View>
      </FormScrollView>
      <ErrorBanner
        message={
          model.editor.isEditable ? model.editor.submit.errorMessage : model.approve.errorMessage
        }
      />
      <InstallActions model={model} />

      {sheet?.type === 'edit' && (
        <ControllerSheet controller={sheet.controller} onClose={closeSheet} />
      )}
      {sheet?.type === 'delete' && (
        <DeleteControllerSheet
          controller={sheet.controller}
          onDeleted={isPane ? closeSheet : navigation.goBack}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'assign' && (
        <AssignSheet controllers={[sheet.controller]} onSaved={closeSheet} onClose={closeSheet} />
      )}
      {sheet?.type === 'template' && (
        <TemplateSheet controllers={[sheet.controller]} onSaved={closeSheet} onClose={closeSheet} />
      )}
      {(sheet?.type === 'reject' || sheet?.type === 'reopen') && (
        <ReturnSheet action={sheet.type} controller={sheet.controller} onClose={closeSheet} />
      )}
    </>
  );
}

function ChecklistCard({ model }: { model: ControllerDetailModel }) {
  const { controller, template, entries, editor, can } = model;
  const isLocked = isChecklistLocked(controller.installStatus);
  return (
    <Card className="overflow-hidden p-0">
      <View className="min-h-[72px] flex-row items-center gap-3 px-5 py-3">
        <View className="flex-1">
          <Text variant="heading">Install checklist</Text>
          <Text variant="caption">
            {LOCKED_CAPTIONS[controller.installStatus] ?? template?.name ?? 'No template'}
          </Text>
        </View>
        {!editor.isEditable && <Badge label={isLocked ? 'Locked' : 'View only'} icon={Lock} />}
        {!isLocked && can('editTemplates') && (
          <Button
            label="Change"
            variant="plain"
            className="-mr-3"
            onPress={() => model.openSheet('template')}
          />
        )}
      </View>
      {entries.length === 0 && (
        <Text tone="muted" className="px-5 pb-5">
          {can('editTemplates')
            ? 'Choose a template that has items.'
            : 'Ask your lead to give this controller a checklist.'}
        </Text>
      )}
      <View role="list">
        {entries.map(entry => (
          <ChecklistRow
            key={entry.item.id}
            ref={row => model.registerRow(entry.item.id, row)}
            entry={entry}
            editor={editor}
          />
        ))}
      </View>
    </Card>
  );
}
