import Cpu from 'lucide-react-native/icons/cpu';

import { useProject } from '@/features/projects';
import { Card, StateMessage } from '@/shared/ui';

export function NoControllersCard() {
  const canImport = useProject().can('importConfiguration');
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
      />
    </Card>
  );
}
