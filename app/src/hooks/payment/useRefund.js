import { refundTrip } from '../../services/payments';
import { useWrite } from '../common/useWrite';
import { tripKey, tripListsKey } from '../trip/useTrips';

export const useRefund = (id) =>
  useWrite((refund) => refundTrip(id, refund), { stale: [tripKey(id), tripListsKey] });
