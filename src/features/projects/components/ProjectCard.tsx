import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Pressable, View } from 'react-native';

import { formatPercent } from '@/shared/domain/progress';
import { formatCount } from '@/shared/domain/text';
import { Badge, Card, Icon, ProgressBar, Text, type ColorName } from '@/shared/ui';

import type { ProjectSummary } from '../infrastructure/projectRepository';

function ProgressFigure({
  label,
  percent,
  color,
}: {
  label: string;
  percent: number | null;
  color: ColorName;
}) {
  return (
    <View className="flex-1 justify-end gap-1">
      <Text variant="overline">{label}</Text>
      <Text className="font-bold text-2xl">{formatPercent(percent)}</Text>
      <ProgressBar label={label} totalCount={100} segments={[{ count: percent ?? 0, color }]} />
    </View>
  );
}

export function ProjectCard({
  project,
  onPress,
}: {
  project: ProjectSummary;
  onPress: () => void;
}) {
  const hasOpenItems = project.openPunchCount > 0;
  return (
    <Pressable role="button" onPress={onPress} className="grow active:opacity-70">
      <Card className="grow gap-4">
        <View className="grow flex-row items-start gap-3">
          <View className="flex-1">
            <Text variant="heading" numberOfLines={3}>
              {project.name}
            </Text>
            <View className="flex-row items-center gap-1.5">
              <Icon icon={MapPin} color="muted-foreground" size={14} />
              <Text variant="caption" numberOfLines={1} className="flex-1">
                {project.siteName || 'No site given'}
              </Text>
            </View>
          </View>
          <View className="pt-1">
            <Icon icon={ChevronRight} color="muted-foreground" />
          </View>
        </View>
        <View className="flex-row gap-5">
          <ProgressFigure label="Installed" percent={project.installPercent} color="primary" />
          <ProgressFigure label="Points checked" percent={project.pointPercent} color="success" />
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Badge
            tone={hasOpenItems ? 'warning' : 'neutral'}
            icon={hasOpenItems ? ClipboardList : CircleCheck}
            label={formatCount(project.openPunchCount, 'open punch item')}
          />
          {project.status === 'closed' && <Badge icon={Lock} label="Closed" />}
        </View>
      </Card>
    </Pressable>
  );
}
