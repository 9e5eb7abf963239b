import {Component, type ReactNode} from 'react';

interface Props {
  children: ReactNode;
  report(error: unknown): void;
  fallback(reset: () => void): ReactNode;
}

class ErrorBoundary extends Component<Props, {failed: boolean}> {
  override state = {failed: false};

  static getDerivedStateFromError(): {failed: boolean} {
    return {failed: true};
  }

  override componentDidCatch(error: unknown): void {
    this.props.report(error);
  }

  override render(): ReactNode {
    return this.state.failed
      ? this.props.fallback(() => this.setState({failed: false}))
      : this.props.children;
  }
}

export default ErrorBoundary;
