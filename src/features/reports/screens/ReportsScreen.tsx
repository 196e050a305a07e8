import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { ProjectScreen } from '@/features/projects';
import { Button, useIsWide } from '@/shared/ui';

import { ReportFormCard, ReportFormSheet } from '../components/ReportForm';
import { ReportHistory } from '../components/ReportHistory';
import { useReportsScreen } from '../hooks/useReportsScreen';

export function ReportsScreen() {
  const { projectName, form, history, isFormOpen, openForm, closeForm } = useReportsScreen();
  const hasTwoPanes = useIsWide('twoPanes');
  return (
    <ProjectScreen
      title="Reports"
      subtitle={projectName}
      actions={!hasTwoPanes && <Button label="New report" icon={Plus} onPress={openForm} />}
    >
      <View className="flex-1 flex-row gap-4">
        {hasTwoPanes && <ReportFormCard form={form} />}
        <ReportHistory history={history} onCreate={hasTwoPanes ? undefined : openForm} />
      </View>
      {isFormOpen && !hasTwoPanes && <ReportFormSheet form={form} onClose={closeForm} />}
    </ProjectScreen>
  );
}
