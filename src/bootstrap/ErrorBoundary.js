import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';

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
    // Required here to keep its drawing out of startup.
    const { ErrorFallback } = require('./ErrorFallback');
    return <ErrorFallback onRestart={() => this.setState({ hasError: false })} />;
  }
}
