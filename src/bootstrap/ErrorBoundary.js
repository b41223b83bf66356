import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { ScrollView } from 'react-native';

import { SpillDrawing } from '../components/drawings/SpillDrawing';
import { EmptyState } from '../components/EmptyState';
import { PAGE_MARGIN } from '../constants/theme';
import { createThemedStyles } from '../context/theme';

function ErrorFallback({ onRestart }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        drawing={<SpillDrawing />}
        title="Something spilled"
        message="Demitasse hit a problem. Everything you saved is safe."
        actionLabel="Start again"
        onAction={onRestart}
      />
    </ScrollView>
  );
}

/** Replaces a crashed tree with a screen that can mount it again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRestart={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = createThemedStyles((colors) => ({
  page: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: PAGE_MARGIN },
}));
