import { Component, type ReactNode } from 'react';

interface HiddenTabErrorBoundaryProps {
  isSelected: boolean;
  children: ReactNode;
}

/** Defers a hidden tab's render error until it is selected, so that other tabs stay usable. */
export class HiddenTabErrorBoundary extends Component<HiddenTabErrorBoundaryProps> {
  override state: { failure?: { error: unknown } } = {};

  static getDerivedStateFromError(error: unknown) {
    return { failure: { error } };
  }

  override render() {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    if (this.props.isSelected) throw failure.error;
    return null;
  }
}
