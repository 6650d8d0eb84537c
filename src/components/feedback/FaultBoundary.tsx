import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AppScope } from '../../stores/context';
import { Blank } from './Blank';

/** Catches a screen that fails to draw, reports it, and offers the way back to Home. */
export class FaultBoundary extends Component<{ scope: AppScope; children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    const { device, session } = this.props.scope;
    device.crashes?.report('render', error);
    // The link in a browser's address bar would lead straight back to the fault.
    session.setState({ followsLink: false });
  }

  private leave(): void {
    // A screen that cannot draw its cached data fails before it gets to read that again.
    void this.props.scope.session.getState().workspace?.cache.client.refetchQueries();
    this.setState({ failed: false });
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <View style={styles.page}>
        <Blank
          icon="bug"
          tint="red"
          title="Something went wrong"
          detail="What you saved is safe, and so are files that are waiting to upload."
          action={{ label: 'Back to Home', onPress: () => this.leave() }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });
