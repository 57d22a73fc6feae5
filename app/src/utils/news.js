const BAD_NEWS = [
  'no_driver',
  'trip_cancelled',
  'renewal_declined',
  'unassigned',
  'no_driver_yet',
  'go_online',
  'car_late',
  'road_closed',
  'waiting_ending',
  'renewal_challenged',
  'payment_owed',
  'refund_failed',
  'alert',
  'urgent_alert',
  'application_rejected',
  'suspended',
  'papers_expiring',
  'papers_expired',
];

export const toneOfNews = (type) => (BAD_NEWS.includes(type) ? 'warning' : 'brand');
