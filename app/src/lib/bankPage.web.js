import { useBankPage } from '../store/bankPage';

/**
 * In another tab, so that this one keeps all that was typed. A browser may block a tab that no tap
 * opened, and hides whether it was closed, so `BankDialog` offers to open it and to cancel.
 */
export function openBankPage(url) {
  const open = () => window.open(url, '_blank', 'noopener');
  open();
  return {
    left: new Promise((resolve) =>
      useBankPage.setState({ page: { open, cancel: () => resolve('cancelled') } }),
    ),
    close: () => useBankPage.setState({ page: null }),
  };
}
