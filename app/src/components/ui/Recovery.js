import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';
import { reportCrash } from '../../lib/crashes';
import { ErrorState, Screen } from '../common';

// A page does not try twice for code that it could not fetch.
const AppFailure = ({ error, resetErrorBoundary }) => (
  <ErrorState
    error={error}
    onRetry={() => (Platform.OS === 'web' ? window.location.reload() : resetErrorBoundary())}
  />
);

/** Offers a way on, instead of a blank page, when the app's frame fails or cannot be fetched. */
export const Recovery = ({ children }) => (
  <ErrorBoundary FallbackComponent={AppFailure} onError={reportCrash}>
    {children}
  </ErrorBoundary>
);

/** One screen's failure leaves the others, the menu and a driver's duty working. */
export const ScreenRecovery = ({ leading, children }) => (
  <ErrorBoundary
    onError={reportCrash}
    fallbackRender={({ error, resetErrorBoundary }) => (
      <Screen leading={leading}>
        <ErrorState error={error} onRetry={resetErrorBoundary} />
      </Screen>
    )}
  >
    {children}
  </ErrorBoundary>
);
