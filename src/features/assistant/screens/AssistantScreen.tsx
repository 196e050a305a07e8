import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';

import { DocumentPane, useDocumentPane } from '@/features/documents';
import { ProjectScreen, useProject } from '@/features/projects';
import { joinDetails } from '@/shared/domain/text';
import { useProjectTabNavigation, type ProjectScreenProps } from '@/shared/navigation/routes';
import { Banner, Button, ErrorBanner, QueryBoundary, Select } from '@/shared/ui';

import { Conversation } from '../components/Conversation';
import { ConversationStart } from '../components/ConversationStart';
import { QuestionInput } from '../components/QuestionInput';
import { useAssistantScreen } from '../hooks/useAssistantScreen';

export function AssistantScreen({ navigation, route }: ProjectScreenProps<'Assistant'>) {
  const model = useAssistantScreen(route.params?.controllerId ?? null);
  const { pane, openDocument, closePane } = useDocumentPane();
  const tabNavigation = useProjectTabNavigation();
  const openDocuments = () =>
    tabNavigation.navigate('DocumentsTab', { screen: 'Documents', pop: true });
  const controllerOptions = model.controllers.map(({ id, name, model: controllerModel }) => ({
    value: id,
    label: joinDetails(name, controllerModel),
  }));

  return (
    <ProjectScreen
      title="Assistant"
      subtitle={useProject().project.name}
      onBack={route.params && navigation.goBack}
    >
      <View className="flex-1 flex-row justify-center gap-6">
        <View className="max-w-3xl flex-1 gap-3">
          {controllerOptions.length > 0 && (
            <View className="flex-row">
              <Select
                label="Controller"
                variant="filter"
                options={[{ value: null, label: 'Whole project' }, ...controllerOptions]}
                value={model.controllerId}
                onChange={model.setControllerId}
              />
            </View>
          )}
          <View className="flex-1">
            <QueryBoundary query={model.messagesQuery}>
              {messages =>
                messages.length > 0 || model.pendingQuestion !== null ? (
                  <Conversation
                    messages={messages}
                    controllers={model.controllers}
                    pendingQuestion={model.pendingQuestion}
                    onOpenCitation={openDocument}
                  />
                ) : (
                  <ConversationStart
                    lacksDocuments={model.lacksDocuments}
                    isOffline={model.isOffline}
                    onAsk={model.sendQuestion}
                    onOpenDocuments={openDocuments}
                  />
                )
              }
            </QueryBoundary>
          </View>
          {model.isOffline ? (
            <Banner
              tone="warning"
              icon={CloudOff}
              title="Assistant needs a connection"
              message="You can still search the documents saved on this device."
            >
              <Button
                label="Search documents"
                icon={Search}
                variant="secondary"
                onPress={openDocuments}
              />
            </Banner>
          ) : (
            <ErrorBanner message={model.errorMessage} />
          )}
          <QuestionInput
            value={model.draft}
            isDisabled={model.isOffline}
            isSending={model.isSending}
            onChange={model.setDraft}
            onSend={() => model.sendQuestion(model.draft)}
          />
        </View>
        {pane && <DocumentPane key={pane.key} location={pane.location} onClose={closePane} />}
      </View>
    </ProjectScreen>
  );
}
