import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useServices } from '../data/services.ts';
import { useTranslation } from '../i18n/index.ts';
import { redactError } from '../platform/monitoring/redact-error.ts';
import { Button, ErrorState, Screen } from '../ui/index.ts';
import { ErrorBoundary } from './ErrorBoundary.tsx';

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('common');
  const navigation = use(NavigationContext);
  return (
    <Screen>
      <ErrorState
        headingLevel={1}
        title={t('screenFailed.title')}
        message={t('screenFailed.message')}
        onRetry={onRetry}
      >
        {navigation?.canGoBack() && (
          <Button
            variant="plain"
            label={t('screenFailed.goBack')}
            onPress={() => navigation.goBack()}
          />
        )}
      </ErrorState>
    </Screen>
  );
}

interface CrashGuardProps {
  /** Renders nothing after an error, for a subtree that takes no space. */
  isSilent?: boolean;
  children: ReactNode;
}

/** Reports a render error in its subtree and offers a retry and a way back. */
export function CrashGuard({ isSilent = false, children }: CrashGuardProps) {
  const { monitor } = useServices();
  return (
    <ErrorBoundary
      onError={(error) =>
        monitor.recordEvent({ type: 'crash', phase: 'render', error: redactError(error) })
      }
      renderFallback={(retry) => !isSilent && <CrashScreen onRetry={retry} />}
    >
      {children}
    </ErrorBoundary>
  );
}
