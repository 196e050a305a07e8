import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Cpu from 'lucide-react-native/icons/cpu';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import { ProjectScreen } from '@/features/projects';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { useHardwareBack } from '@/shared/navigation/useHardwareBack';
import { Button, IconButton, QueryBoundary, StateMessage } from '@/shared/ui';

import { ActionMenuSheet } from '../components/ActionMenuSheet';
import { ControllerDetail } from '../components/ControllerDetail';
import { ControllerFilterBar } from '../components/ControllerFilterBar';
import { ControllerList } from '../components/ControllerList';
import { ControllerSheet } from '../components/ControllerSheet';
import { AssignSheet, TemplateSheet } from '../components/PlanningSheets';
import { ScanLabelButton } from '../components/ScanLabelButton';
import { NO_FILTERS } from '../domain/controllerFilters';
import { useControllersScreen, type ControllersModel } from '../hooks/useControllersScreen';

export function ControllersScreen() {
  const model = useControllersScreen();
  const navigation = useProjectNavigation();
  const { can, sheet, setSheet } = model;
  useHardwareBack(model.isSelecting, () => model.setSelecting(false));
  const closeSheet = () => setSheet(null);
  const planningProps = {
    controllers: model.selection.selectedItems,
    onSaved: () => model.setSelecting(false),
    onClose: closeSheet,
  };

  const actions = [
    {
      isAllowed: can('reviewInstall'),
      label: model.submittedCount > 0 ? `Review (${model.submittedCount})` : 'Review',
      icon: ClipboardCheck,
      onPress: () => navigation.navigate('InstallReview'),
    },
    {
      isAllowed: can('editTemplates'),
      label: 'Templates',
      icon: ClipboardList,
      onPress: () => navigation.navigate('ChecklistTemplates'),
    },
    {
      isAllowed: can('editConfiguration'),
      label: 'Add controller',
      icon: Plus,
      onPress: () => setSheet('add'),
    },
  ].filter(action => action.isAllowed);

  return (
    <ProjectScreen
      title="Controllers"
      subtitle={model.project.name}
      actions={
        <>
          {model.hasTwoPanes &&
            actions.map(({ label, icon, onPress }) => (
              <Button key={label} label={label} icon={icon} variant="secondary" onPress={onPress} />
            ))}
          <ScanLabelButton />
          {!model.hasTwoPanes && actions.length > 0 && (
            <IconButton label="More actions" icon={Ellipsis} onPress={() => setSheet('menu')} />
          )}
        </>
      }
    >
      <QueryBoundary query={model.query}>{() => <ControllersBody model={model} />}</QueryBoundary>
      {sheet === 'menu' && (
        <ActionMenuSheet title="Controllers" actions={actions} onClose={closeSheet} />
      )}
      {sheet === 'add' && (
        <ControllerSheet controller={null} onSaved={model.openController} onClose={closeSheet} />
      )}
      {sheet === 'assign' && <AssignSheet {...planningProps} />}
      {sheet === 'template' && <TemplateSheet {...planningProps} />}
    </ProjectScreen>
  );
}

function ControllersBody({ model }: { model: ControllersModel }) {
  const { can } = model;
  const navigation = useProjectNavigation();
  if (model.controllers.length === 0) {
    return (
      <StateMessage
        icon={Cpu}
        title="No controllers yet"
        message={
          can('importConfiguration')
            ? 'Import them from your engineering tool to start checkout.'
            : 'They appear here once the team has imported them.'
        }
      >
        {can('importConfiguration') && (
          <Button
            label="Import"
            icon={FileUp}
            onPress={() => navigation.navigate('ImportConfiguration')}
          />
        )}
        {can('editConfiguration') && (
          <Button
            label="Add by hand"
            icon={Plus}
            variant="secondary"
            onPress={() => model.setSheet('add')}
          />
        )}
      </StateMessage>
    );
  }
  return (
    <>
      <ControllerFilterBar model={model} />
      {model.visibleControllers.length === 0 && model.openedId === null ? (
        <StateMessage
          icon={SearchX}
          tone="neutral"
          title="No controllers match"
          message="Check the name or code, or clear the filters."
        >
          <Button
            label="Clear filters"
            variant="secondary"
            onPress={() => model.changeFilters(NO_FILTERS)}
          />
        </StateMessage>
      ) : (
        <View className="flex-1 flex-row gap-4">
          <ControllerList model={model} />
          {model.openedId !== null && <ControllerDetail controllerId={model.openedId} isPane />}
        </View>
      )}
    </>
  );
}
