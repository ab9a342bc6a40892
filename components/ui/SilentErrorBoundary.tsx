import { Component, type ReactNode } from 'react';
import { report } from '@/lib/report';

/** Draws nothing if its children crash, and reports it. */
export class SilentErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    report(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? null : this.props.children;
  }
}
