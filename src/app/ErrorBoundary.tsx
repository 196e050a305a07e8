import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '@/shared/platform/system';
import { Button, Screen, StateMessage } from '@/shared/ui';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Catches rendering errors. Remounting its children returns to Projects. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error, 'render');
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <StateMessage
          icon={TriangleAlert}
          tone="destructive"
          title="Something went wrong"
          message="Everything you recorded is still saved on this device."
        >
          <Button label="Back to projects" onPress={() => this.setState({ hasError: false })} />
        </StateMessage>
      </Screen>
    );
  }
}
