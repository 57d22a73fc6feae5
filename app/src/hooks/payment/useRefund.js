import { refundTrip } from '../../services/operations';
import { useWrite } from '../common/useWrite';
import { tripListsKey } from '../trip/useTrips';

export const useRefund = (id) =>
  useWrite((refund) => refundTrip(id, refund), { stale: [tripListsKey] });
