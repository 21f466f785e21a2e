import { Component, type ReactNode } from 'react';

interface BoundaryProps {
  /** The children are mounted again whenever it becomes true. */
  readonly isShown: boolean;
  readonly errorScreen: ReactNode;
  readonly children: ReactNode;
}

interface BoundaryState {
  readonly hasFailed: boolean;
}

/** The routes' error boundary does not contain the workspace. */
export class WorkspaceErrorBoundary extends Component<BoundaryProps, BoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasFailed: true };
  }

  override componentDidUpdate(previousProps: BoundaryProps): void {
    if (this.state.hasFailed && this.props.isShown && !previousProps.isShown)
      this.setState({ hasFailed: false });
  }

  override render(): ReactNode {
    return this.state.hasFailed ? this.props.errorScreen : this.props.children;
  }
}
