import Cloud from 'lucide-react-native/icons/cloud';
import { Component, type ReactNode } from 'react';
import type { CrashReports } from '@/ports/crashReports';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { usePorts } from '../common/device';

interface Props {
  children: ReactNode;
  /** Forgets where the person was, so that the way back does not lead into the same crash. */
  onReset: () => void;
}

/** Needs no diary, navigation or dialogs, since any of them may be what failed. */
function CrashScreen({ onBack }: { onBack: () => void }) {
  return (
    <Screen
      title="Something went wrong"
      footer={<Button label="Back to Today" size="large" onPress={onBack} />}
    >
      <Card>
        <EmptyState
          icon={Cloud}
          title="What you saved is still there"
          message="This is a fault in the app, and nothing that you did. If it keeps happening, close the app and open it again."
        />
      </Card>
      <Text variant="caption" tone="muted" align="center">
        In an emergency, call your local emergency number.
      </Text>
    </Screen>
  );
}

class Boundary extends Component<Props & { crashReports: CrashReports }, { crashed: boolean }> {
  override state = { crashed: false };
  private stopListening?: () => void;

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.crashReports.report(error);
  }

  override componentDidMount() {
    this.stopListening = this.props.crashReports.onUncaught((error) => {
      this.props.crashReports.report(error);
      this.setState({ crashed: true });
    });
  }

  override componentWillUnmount() {
    this.stopListening?.();
  }

  private readonly reset = () => {
    this.props.onReset();
    this.setState({ crashed: false });
  };

  override render() {
    return this.state.crashed ? <CrashScreen onBack={this.reset} /> : this.props.children;
  }
}

export function CrashBoundary(props: Props) {
  return <Boundary {...props} crashReports={usePorts().crashReports} />;
}
