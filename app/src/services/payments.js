import { i18n } from '../i18n';
import { api } from '../lib/api';
import { throughBank } from '../lib/bank';
import { write } from '../lib/write';
import { formatExactMoney } from '../utils/money';

export const fetchCards = () => api.get('/cards');
export const addCard = (card) => write.post(i18n.t('action.addCard'), '/cards', card);
export const addCardFromPage = () =>
  throughBank(() => write.post(i18n.t('action.addCard'), '/cards/from-page'));
export const removeCard = (id) => write.delete(i18n.t('action.removeCard'), `/cards/${id}`);

export const holdOnCard = (tripId, cardId) =>
  throughBank(() =>
    write.post(i18n.t('action.changeTripCard'), `/trips/${tripId}/card`, { cardId }),
  );

export const fetchDebt = async () => (await api.get('/me/debt')).owed;
export const payDebt = (tripId, cardId) =>
  throughBank(() => write.post(i18n.t('debt.action'), `/trips/${tripId}/payment`, { cardId }));
export const writeOffDebt = (tripId) =>
  write.post(i18n.t('writeOff.action'), `/trips/${tripId}/write-off`);

export const refundTrip = (tripId, refund) =>
  write.post(
    i18n.t('action.refund', { amount: formatExactMoney(refund.amount) }),
    `/trips/${tripId}/refunds`,
    refund,
  );

export const fetchBilling = () => api.get('/me/billing');
export const saveBilling = (details) => write.put(i18n.t('billing.title'), '/me/billing', details);
export const removeBilling = () => write.delete(i18n.t('billing.title'), '/me/billing');

export const fetchTotals = (period) => api.get('/reports/totals', { params: period });
export const fetchDebts = async () => (await api.get('/reports/debts')).debts;
