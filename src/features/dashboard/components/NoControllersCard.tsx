import Cpu from 'lucide-react-native/icons/cpu';
import FileUp from 'lucide-react-native/icons/file-up';

import { useProject } from '@/features/projects';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { Button, Card, StateMessage } from '@/shared/ui';

export function NoControllersCard() {
  const canImport = useProject().can('importConfiguration');
  const navigation = useProjectNavigation();
  return (
    <Card className="flex-1 p-0">
      <StateMessage
        icon={Cpu}
        title="No controllers yet"
        message={
          canImport
            ? 'Import a point list from your engineering tool to start checkout.'
            : 'They appear here once the field team imports a point list.'
        }
      >
        {canImport && (
          <Button
            label="Import configuration"
            icon={FileUp}
            onPress={() => navigation.navigate('ImportConfiguration')}
          />
        )}
      </StateMessage>
    </Card>
  );
}
