import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleParking from 'lucide-react-native/icons/circle-parking';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import Star from 'lucide-react-native/icons/star';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import UserX from 'lucide-react-native/icons/user-x';
import { i18n } from '../../i18n';
import { middayOf } from '../../utils/desk';
import {
  formatCalendarDate,
  formatClock,
  formatDateTime,
  formatKm,
  formatMinutes,
  formatMoney,
} from '../../utils/format';

/** The icon of each kind, then its remedies, the best first. */
export const ALERT_LOOKS = {
  no_driver: [UserX, 'assign', 'writeToRider'],
  driver_not_up: [AlarmClockOff, 'callDriver', 'assign'],
  driver_not_moving: [CircleParking, 'callDriver', 'assign'],
  late_pickup: [ClockAlert, 'assign', 'callDriver'],
  search_failed: [UserX, 'callRider', 'writeToRider'],
  missed_in_outage: [ServerCrash, 'callRider', 'writeToRider'],
  closed_road: [TrafficCone, 'closure', 'callRider'],
  flight_delayed: [PlaneLanding, 'flightDelay'],
  distant_tap: [MapPinOff, 'callDriver', 'callRider'],
  trace_contradicts: [MapPinOff, 'refundRide', 'callDriver'],
  unrecorded_ride: [MapPinOff, 'recordDriven', 'callDriver'],
  needs_card: [CreditCard, 'writeToRider', 'callRider'],
  renewal_stuck: [CreditCard, 'writeToRider'],
  capture_stuck: [CreditCard, 'writeToRider'],
  release_stuck: [CreditCard, 'writeToRider'],
  refund_stuck: [CreditCard, 'writeToRider'],
  refund_failed: [CreditCard, 'refund', 'writeToRider'],
  owed: [CreditCard, 'writeOff', 'writeToRider'],
  thread_waiting: [MessageCircle, 'reply'],
  low_rating: [Star, 'writeToRider', 'seeDriver'],
  papers_expired: [IdCard, 'seeDriver', 'callDriver'],
  papers_expiring: [IdCard, 'seeDriver', 'callDriver'],
  papers_to_check: [IdCard, 'seeDriver'],
  job_failing: [ServerCrash],
};

export function lookOf(kind) {
  const [icon, ...remedies] = ALERT_LOOKS[kind] ?? [BellRing];
  return { icon, remedies };
}

const formatPaperDate = (date) => formatCalendarDate(middayOf(date));

/** How each field of an alert's `data` is written. Its sentence is `alerts.fact.<field>`. */
const FACTS = {
  expectedAt: formatClock,
  lateMin: formatMinutes,
  leaveAt: formatClock,
  since: formatDateTime,
  until: formatDateTime,
  delayMin: formatMinutes,
  distanceM: (metres) => formatKm(metres / 1000),
  drivenKm: formatKm,
  amount: formatMoney,
  stars: String,
  date: formatPaperDate,
  failures: String,
};

export function factsOf({ kind, key, data, threadSubject }) {
  const figures = Object.entries(FACTS)
    .filter(([field]) => data[field] != null)
    .map(([field, format]) => i18n.t(`alerts.fact.${field}`, { value: format(data[field]) }));
  const paper = kind.startsWith('papers_') && key && i18n.t(`papers.name.${key}`);
  return [paper, data.job, threadSubject, ...figures];
}
