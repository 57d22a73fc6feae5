import { useTranslation } from 'react-i18next';
import { dismissRefusal } from '../../hooks/driver/useDutyControls';
import { describeRefusal } from '../../lib/duty/alerts';
import { rootNavigation } from '../../navigation/ScreenStack';
import { useDuty } from '../../store/duty';
import { Button, Dialog, Stack, Text } from '../common';

/** Stays until it is read, since the refusal may come while the driver is watching the road. */
export function RefusalDialog() {
  const { t } = useTranslation();
  const refusal = useDuty((duty) => duty.refusals[0]);
  if (!refusal) return null;
  const { title, body } = describeRefusal(refusal);
  const close = () => dismissRefusal(refusal);
  function writeToSupport() {
    close();
    rootNavigation.navigate('NewThread', { tripId: refusal.tripId });
  }
  return (
    <Dialog visible title={title} onClose={close}>
      <Text color="textMuted">{body}</Text>
      <Stack gap="xs">
        <Button label={t('duty.refused.ok')} onPress={close} />
        <Button variant="ghost" label={t('duty.support')} onPress={writeToSupport} />
      </Stack>
    </Dialog>
  );
}
