import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a tree that threw while rendering with a screen that can mount it again. */
export function AppErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={ErrorScreen}>{children}</ErrorBoundary>;
}

function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="Something went wrong"
        message="Your chats are safe. Restart Lemma to carry on."
      >
        <Button label="Restart" isPill onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
