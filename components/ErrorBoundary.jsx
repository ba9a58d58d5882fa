import { Component } from 'react';
import ErrorScreen from './ErrorScreen';

/** Replaces `children` that fail to render with a message and calls `onError`. Trying again awaits `onReset`. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  resetError = async () => {
    await this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? <ErrorScreen onRetry={this.resetError} /> : this.props.children;
  }
}
