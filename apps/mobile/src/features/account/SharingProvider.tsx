import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../data/services.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import type { SignInAttempt } from '../../platform/sign-in/sign-in-provider.ts';
import { SharingContext } from './sharing-context.ts';
import { createSharingController } from './sharing-controller.ts';

interface SharingProviderProps {
  returnedSignIn: SignInAttempt | undefined;
  children: ReactNode;
}

export function SharingProvider({ returnedSignIn, children }: SharingProviderProps) {
  const store = useStore();
  const services = useServices();
  const [controller] = useState(() => createSharingController(store, services));

  useEffect(() => controller?.resumeSharing(returnedSignIn), [controller, returnedSignIn]);

  return <SharingContext value={controller}>{children}</SharingContext>;
}
