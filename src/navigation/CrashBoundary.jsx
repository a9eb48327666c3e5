import { Component } from 'react';

/** Keeps a screen's crash to that screen. `renderFallback` gets a function that tries it again. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    const { children, renderFallback } = this.props;
    return this.state.hasCrashed
      ? renderFallback(() => this.setState({ hasCrashed: false }))
      : children;
  }
}
