import { Component } from 'react';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';

export interface FallbackProps {
  /** Mounts the boundary's children again. */
  onRetry: () => void;
}

interface ErrorBoundaryProps extends PropsWithChildren {
  Fallback: ComponentType<FallbackProps>;
  onError: (error: unknown) => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Shows `Fallback` when a child throws while rendering. React requires a class for this. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    const { Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      children
    );
  }
}
