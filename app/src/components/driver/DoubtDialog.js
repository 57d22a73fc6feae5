import { useTranslation } from 'react-i18next';
import { nextGoal } from '#rules/stops.js';
import { shortName } from '../../utils/draft';
import { formatDateTime, formatKm } from '../../utils/format';
import { Button, Dialog, Stack, Text } from '../common';

/** What the server is told of a doubtful step. Any other only needs a yes. */
const ANSWERS = {
  arrived: ['position_wrong'],
  in_progress: ['position_wrong'],
  completed: ['got_out_here', 'position_wrong'],
  stopsLeft: ['got_out_here'],
};

export function DoubtDialog({ doubt: { kind, metres = 0 }, trip, onAnswer, onClose }) {
  const { t } = useTranslation();
  const answers = ANSWERS[kind] ?? [undefined];
  const facts = {
    distance: formatKm(metres / 1000),
    time: formatDateTime(trip.pickupAt),
    place: shortName(nextGoal(trip)),
  };
  return (
    <Dialog visible title={t(`driverTrip.doubt.${kind}.title`)} onClose={onClose}>
      <Text color="textMuted">{t(`driverTrip.doubt.${kind}.body`, facts)}</Text>
      <Stack gap="sm">
        {answers.map((answer) => (
          <Button
            key={answer ?? kind}
            haptic="strong"
            variant={answers.length > 1 ? 'outline' : 'filled'}
            label={t(`driverTrip.doubt.${kind}.${answer ?? 'confirm'}`)}
            onPress={() => onAnswer(answer)}
          />
        ))}
        <Button variant="ghost" label={t('driverTrip.doubt.notYet')} onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
