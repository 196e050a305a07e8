import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NoticeBanner, SyncBadge } from '@/features/sync';
import { Banner, Screen, ScreenBody, ScreenHeader, type ScreenHeaderProps } from '@/shared/ui';

import { useProject } from '../hooks/useProject';

interface ProjectScreenProps extends ScreenHeaderProps {
  /** Classes for the body, which has the screen's margins and does not scroll. */
  className?: string;
  children: ReactNode;
}

/** The frame of every screen inside a project: header with the sync badge, notices, then the body. */
export function ProjectScreen({ status, className, children, ...headerProps }: ProjectScreenProps) {
  const { project } = useProject();
  return (
    <Screen>
      <ScreenHeader
        {...headerProps}
        status={
          <View className="shrink flex-row flex-wrap items-center justify-end gap-x-2">
            {status && <View className="py-1">{status}</View>}
            <SyncBadge />
          </View>
        }
      />
      <ScreenBody className={className}>
        {project.status === 'closed' && (
          <Banner
            tone="neutral"
            icon={Lock}
            message="This project is closed, so it is read-only."
          />
        )}
        <NoticeBanner />
        {children}
      </ScreenBody>
    </Screen>
  );
}
