import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { APP_RETURN_URL } from '#rules/payments.js';

/**
 * Shows the bank's page in the system's browser, over the app. `left` resolves to 'closed' if the
 * rider closes it, and never if it sends them back: the verdict is then on its way.
 */
export function openBankPage(url) {
  // A session that shares no cookies spares the rider iOS's question about signing in.
  const session = openAuthSessionAsync(url, APP_RETURN_URL, { preferEphemeralSession: true });
  return {
    left: new Promise((resolve, reject) =>
      session.then(({ type }) => type !== 'success' && resolve('closed'), reject),
    ),
    // Android cannot close a Custom Tab: there the rider follows the last page's link.
    close: () => Platform.OS === 'ios' && dismissAuthSession(),
  };
}
