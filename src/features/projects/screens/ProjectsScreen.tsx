import { FlashList } from '@shopify/flash-list';
import Building from 'lucide-react-native/icons/building';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';

import { NoticeBanner, SyncBadge } from '@/features/sync';
import {
  Button,
  IconButton,
  LoadingState,
  QueryBoundary,
  Screen,
  ScreenBody,
  ScreenHeader,
  SearchField,
  StateMessage,
  useIsWide,
} from '@/shared/ui';

import { ProjectCard } from '../components/ProjectCard';
import { ProjectFormSheet } from '../components/ProjectFormSheet';
import { useProjectsScreen } from '../hooks/useProjectsScreen';

type ViewModel = ReturnType<typeof useProjectsScreen>;

function FirstSync({ viewModel: { syncErrorMessage, retrySync } }: { viewModel: ViewModel }) {
  if (syncErrorMessage === null) {
    return <LoadingState label="Getting your projects…" />;
  }
  return (
    <StateMessage
      icon={CloudAlert}
      tone="destructive"
      title="Couldn’t get your projects"
      message={syncErrorMessage}
    >
      <Button label="Try again" isLoading={retrySync.isPending} onPress={retrySync.run} />
    </StateMessage>
  );
}

function NoProjects({ viewModel }: { viewModel: ViewModel }) {
  if (viewModel.isAwaitingFirstSync) {
    return <FirstSync viewModel={viewModel} />;
  }
  if (!viewModel.account.canCreateProjects) {
    return (
      <StateMessage icon={Building} title="No projects yet" message="Ask your lead to add you" />
    );
  }
  return (
    <StateMessage
      icon={Building}
      title="No projects yet"
      message="Create a project, or start from your engineering tool’s point list."
    >
      <Button label="Create" icon={Plus} onPress={viewModel.startCreating} />
      <Button label="Import" icon={FileUp} variant="secondary" onPress={viewModel.startImporting} />
    </StateMessage>
  );
}

function ProjectList({ viewModel }: { viewModel: ViewModel }) {
  const isWide = useIsWide();
  return (
    <>
      <SearchField
        label="Search projects"
        value={viewModel.searchText}
        onChange={viewModel.setSearchText}
      />
      {viewModel.matchingProjects.length === 0 ? (
        <StateMessage
          icon={SearchX}
          tone="neutral"
          title="No matching projects"
          message="Try another project or site name."
        >
          <Button
            label="Show all projects"
            variant="secondary"
            onPress={() => viewModel.setSearchText('')}
          />
        </StateMessage>
      ) : (
        <View className="-m-2 flex-1">
          <FlashList
            data={viewModel.matchingProjects}
            numColumns={isWide ? 2 : 1}
            keyExtractor={project => project.id}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item }) => (
              <View className="grow p-2">
                <ProjectCard project={item} onPress={() => viewModel.openProject(item.id)} />
              </View>
            )}
          />
        </View>
      )}
    </>
  );
}

export function ProjectsScreen() {
  const viewModel = useProjectsScreen();
  const NewProjectButton = useIsWide() ? Button : IconButton;

  return (
    <Screen>
      <ScreenHeader
        title="Projects"
        subtitle={viewModel.account.displayName}
        status={<SyncBadge />}
        actions={
          <>
            <IconButton label="Settings" icon={Settings} onPress={viewModel.openSettings} />
            {viewModel.account.canCreateProjects && (
              <NewProjectButton
                label="New project"
                icon={Plus}
                variant="primary"
                onPress={viewModel.startCreating}
              />
            )}
          </>
        }
      />
      <ScreenBody>
        <NoticeBanner />
        <QueryBoundary query={viewModel.query}>
          {projects =>
            projects.length === 0 ? (
              <NoProjects viewModel={viewModel} />
            ) : (
              <ProjectList viewModel={viewModel} />
            )
          }
        </QueryBoundary>
      </ScreenBody>
      {viewModel.isCreating && (
        <ProjectFormSheet saveAction={viewModel.createAction} onClose={viewModel.cancelCreating} />
      )}
    </Screen>
  );
}
