import { useTranslation } from 'react-i18next';
import { Button, Card, Field, Text } from '../common';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Section } from '../ui/Section';
import { Stars } from './Stars';

function RatingForm({ trip, form: { control, stars, rate, send } }) {
  const { t } = useTranslation();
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
            control={control}
            name="comment"
            label={t('rating.comment')}
            placeholder={t('controls.optional')}
          />
          <Button
            variant="outline"
            label={t('rating.send')}
            loading={rate.isPending}
            onPress={() => send()}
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

/** A trip is rated once, after which its rating is only shown. `form` is a `useRatingForm`. */
export function RatingCard({ trip, form }) {
  const { t } = useTranslation();
  return trip.rating ? (
    <GivenRating title={t('rating.yours')} rating={trip.rating} />
  ) : (
    <RatingForm trip={trip} form={form} />
  );
}
