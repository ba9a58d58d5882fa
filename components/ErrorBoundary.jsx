import { Component } from 'react';
import EmptyState from './EmptyState';
import ScreenFrame from './ScreenFrame';
import ScrollContent from './ScrollContent';

/** Replaces `children` that fail to render with a message. Trying again calls `onReset` first. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  resetError = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenFrame>
        <ScrollContent>
          <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            description="Your answers and downloads are safe."
            actionLabel="Try again"
            onAction={this.resetError}
          />
        </ScrollContent>
      </ScreenFrame>
    );
  }
}
