import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useApp, WorkspaceContext } from '../stores/context';
import { SignedInApp } from './SignedInApp';

export function SessionGate(): ReactElement | null {
  const { started, workspace } = useStore(useApp().session);
  if (!workspace) return started ? <SignInScreen /> : null;

  return (
    <WorkspaceContext key={workspace.id} value={workspace}>
      <QueryClientProvider client={workspace.cache.client}>
        <SignedInApp />
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
