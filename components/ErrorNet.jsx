import { ErrorBoundary } from 'react-error-boundary';
import { EmptyState } from './EmptyState.jsx';
import { PillButton } from './PillButton.jsx';

function Fallback({ resetErrorBoundary }) {
  return (
    <EmptyState
      icon="alert-triangle"
      text="This screen ran into a problem. Any recording carries on."
    >
      <PillButton label="Try again" icon="refresh-cw" onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}

/** Catches render errors, which would otherwise end the app and its recording. */
export function ErrorNet({ children }) {
  return <ErrorBoundary FallbackComponent={Fallback}>{children}</ErrorBoundary>;
}
