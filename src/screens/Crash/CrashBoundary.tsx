import { reportCrash } from "@services/crashReports";
import { Component, type ReactNode } from "react";

import Crash from "./Crash";

interface ICrashBoundaryProps {
  children: ReactNode;
}

interface ICrashBoundaryState {
  hasCrashed: boolean;
}

/** The trip lives outside React, so it goes on while the screens are rebuilt. */
export default class CrashBoundary extends Component<ICrashBoundaryProps, ICrashBoundaryState> {
  state: ICrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): ICrashBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crash onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
