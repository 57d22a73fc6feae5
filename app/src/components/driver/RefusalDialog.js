import { useTranslation } from 'react-i18next';
import { dismissRefusal } from '../../hooks/driver/useDutyControls';
import { describeRefusal } from '../../lib/duty/alerts';
import { useDuty } from '../../store/duty';
import { Button, Dialog, Text } from '../common';

/** Stays until it is read, since the refusal may come while the driver is watching the road. */
export function RefusalDialog() {
  const { t } = useTranslation();
  const refusal = useDuty((duty) => duty.refusals[0]);
  if (!refusal) return null;
  const { title, body } = describeRefusal(refusal);
  const close = () => dismissRefusal(refusal);
  return (
    <Dialog visible title={title} onClose={close}>
      <Text color="textMuted">{body}</Text>
      <Button label={t('duty.refused.ok')} onPress={close} />
    </Dialog>
  );
}
