import { Component } from 'react';

/** After an error in `children`, renders `Fallback`, whose `onRetry` mounts them afresh. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    const { Fallback, children } = this.props;
    if (!this.state.hasFailed) return children;
    return <Fallback onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
