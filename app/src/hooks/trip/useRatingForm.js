import { useController } from 'react-hook-form';
import { rating } from '#rules/schemas/trip.js';
import { useZodForm } from '../common/useZodForm';
import { useRateTrip } from './useTrips';

/** The rating that is being given. The card shows it, and the screen's Done can `send` it too. */
export function useRatingForm(tripId) {
  const form = useZodForm(rating, { stars: 0, comment: '' });
  const { field: stars } = useController({ control: form.control, name: 'stars' });
  const rate = useRateTrip(tripId);
  const send = (onSuccess) => form.handleSubmit((given) => rate.mutate(given, { onSuccess }))();
  return { control: form.control, stars, rate, send };
}
