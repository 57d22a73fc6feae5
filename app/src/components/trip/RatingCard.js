import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { rating } from '#rules/schemas/trip.js';
import { useRateTrip } from '../../hooks/trip/useTrips';
import { useZodForm } from '../../hooks/common/useZodForm';
import { Button, Card, ErrorNotice, Field, Text } from '../common';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Section } from '../ui/Section';
import { Stars } from './Stars';

function RatingForm({ trip }) {
  const { t } = useTranslation();
  const form = useZodForm(rating, { stars: 0, comment: '' });
  const { field: stars } = useController({ control: form.control, name: 'stars' });
  const rate = useRateTrip(trip.id);
  const name = trip.driver?.name;
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="strong" center>
        {name ? t('rating.askNamed', { name }) : t('rating.ask')}
      </Text>
      <Stars value={stars.value} onChange={stars.onChange} />
      {stars.value > 0 && (
        <>
          <Field
            multiline
            control={form.control}
            name="comment"
            label={t('rating.comment')}
            placeholder={t('controls.optional')}
          />
          <ErrorNotice error={rate.error} />
          <Button
            label={t('rating.send')}
            loading={rate.isPending}
            onPress={form.handleSubmit((given) => rate.mutate(given))}
          />
        </>
      )}
      <LeaveGuard when={stars.value > 0 && !rate.isPending} />
    </Card>
  );
}

export function GivenRating({ title, rating: { stars, comment } }) {
  return (
    <Section title={title}>
      <Stars value={stars} />
      {comment ? <Text>{comment}</Text> : null}
    </Section>
  );
}

/** A trip is rated once, after which its rating is only shown. */
export function RatingCard({ trip }) {
  const { t } = useTranslation();
  return trip.rating ? (
    <GivenRating title={t('rating.yours')} rating={trip.rating} />
  ) : (
    <RatingForm trip={trip} />
  );
}
