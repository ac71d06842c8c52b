import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface CrashBoundaryProps {
  children: ReactNode;
  onReset: () => void;
}

/** Replaces a tree that threw while rendering with a way to start again. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  resetTree = () => {
    this.props.onReset();
    this.setState({ hasCrashed: false });
  };

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <View style={styles.screen}>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="Dropline hit a problem"
          message="Everything you saved is safe. Reload to carry on."
        >
          <Button label="Reload" onPress={this.resetTree} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
