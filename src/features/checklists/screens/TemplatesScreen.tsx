import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, View } from 'react-native';

import { ProjectScreen } from '@/features/projects';
import type { ProjectScreenProps } from '@/shared/navigation/routes';
import {
  Button,
  Card,
  IconButton,
  MenuRow,
  mergeClasses,
  QueryBoundary,
  StateMessage,
} from '@/shared/ui';

import { describeTemplate, TemplateEditor } from '../components/TemplateEditor';
import { NewTemplateSheet } from '../components/TemplateNameSheet';
import { useTemplatesScreen } from '../hooks/useTemplatesScreen';

export function TemplatesScreen({ route, navigation }: ProjectScreenProps<'ChecklistTemplates'>) {
  const { project, query, hasTwoPanes, isEditable, selectedTemplate, isCreating, setIsCreating } =
    useTemplatesScreen(route.params?.templateId);
  const hasList = hasTwoPanes || !selectedTemplate;
  const NewButton = hasTwoPanes ? Button : IconButton;

  function openTemplate(templateId: string): void {
    if (hasTwoPanes) {
      navigation.setParams({ templateId });
    } else {
      navigation.push('ChecklistTemplates', { templateId });
    }
  }

  return (
    <ProjectScreen
      title="Checklist templates"
      subtitle={isEditable ? 'Submitted checklists don’t change' : `${project.name} · Read-only`}
      onBack={navigation.goBack}
      actions={
        isEditable &&
        hasList && (
          <NewButton
            label="New template"
            icon={Plus}
            variant="secondary"
            onPress={() => setIsCreating(true)}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {templates =>
          templates.length === 0 ? (
            <StateMessage
              icon={ClipboardList}
              title="No templates"
              message="A controller needs a checklist before it can be installed."
            >
              {isEditable && (
                <Button label="Create a template" icon={Plus} onPress={() => setIsCreating(true)} />
              )}
            </StateMessage>
          ) : (
            <View className="flex-1 flex-row gap-4">
              {hasList && (
                <Card
                  className={mergeClasses(
                    'overflow-hidden p-0',
                    hasTwoPanes ? 'w-[360px]' : 'flex-1',
                  )}
                >
                  <ScrollView contentContainerClassName="p-2">
                    {templates.map(template => (
                      <View
                        key={template.id}
                        className={mergeClasses(
                          'rounded-xl px-3 py-1',
                          template === selectedTemplate && 'bg-accent',
                        )}
                      >
                        <MenuRow
                          icon={ClipboardList}
                          label={template.name}
                          description={describeTemplate(template)}
                          onPress={() => openTemplate(template.id)}
                        />
                      </View>
                    ))}
                  </ScrollView>
                </Card>
              )}
              {selectedTemplate && (
                <TemplateEditor
                  key={selectedTemplate.id}
                  template={selectedTemplate}
                  isEditable={isEditable}
                  onDeleted={() => hasTwoPanes || navigation.goBack()}
                />
              )}
            </View>
          )
        }
      </QueryBoundary>
      {isCreating && (
        <NewTemplateSheet
          projectId={project.id}
          templates={query.data ?? []}
          onCreated={openTemplate}
          onClose={() => setIsCreating(false)}
        />
      )}
    </ProjectScreen>
  );
}
