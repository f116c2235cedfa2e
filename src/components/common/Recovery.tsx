/** Takes the app's place after a crash in a screen, or when stored data cannot be opened. */
import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { APP_NAME } from '../../config';
import { colors, surfaces } from '../../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function Recovery({
  title,
  body,
  onRetry,
}: {
  title: string;
  body: string;
  onRetry: () => void;
}): ReactElement {
  return (
    <Screen title={APP_NAME}>
      <ScrollView contentContainerStyle={surfaces.list}>
        <EmptyState
          icon="sign-direction-remove"
          iconColor={colors.waiting}
          title={title}
          body={body}
        >
          <Button label="Try again" icon="refresh" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

interface GuardProps {
  onCrash: () => void;
  children: ReactNode;
}

export class CrashGuard extends Component<GuardProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(): void {
    this.props.onCrash();
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Recovery
        title="Something went wrong"
        body="Your favorites, saved searches and feedback are safe."
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
