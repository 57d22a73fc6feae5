const BAD_NEWS = ['no_driver', 'trip_cancelled', 'renewal_declined', 'unassigned'];

export const toneOfNews = (type) => (BAD_NEWS.includes(type) ? 'warning' : 'brand');
