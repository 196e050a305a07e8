import SearchX from 'lucide-react-native/icons/search-x';

import { Button, StateMessage } from '@/shared/ui';

export function NoMatchingPoints({ onShowAll }: { onShowAll: () => void }) {
  return (
    <StateMessage
      icon={SearchX}
      tone="neutral"
      title="No matching points"
      message="Search by name, description or object, such as AI:1."
    >
      <Button label="Show all points" variant="secondary" onPress={onShowAll} />
    </StateMessage>
  );
}
