import { Component, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/screen/Screen';
import { StatusMessage } from '@/components/StatusMessage';

interface Props {
  onError(error: unknown): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <StatusMessage
          icon="construct-outline"
          title="Something went wrong"
          message="That screen could not be shown. Everything you saved is still here."
        >
          <Button label="Back to Home" onPress={() => this.setState({ hasError: false })} />
        </StatusMessage>
      </Screen>
    );
  }
}
