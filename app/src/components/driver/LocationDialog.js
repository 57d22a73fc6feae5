import BellRing from 'lucide-react-native/icons/bell-ring';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Route from 'lucide-react-native/icons/route';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { goOnline, setLocationStep, useLocationStep } from '../../hooks/driver/useDutyControls';
import { askToLocate, openLocationSettings } from '../../lib/duty/locator';
import { Button, Dialog, ListRow, Notice, Stack, Text } from '../common';
import { useManualPosition } from './DutyNotices';

const REASONS = { offers: BellRing, rider: Route, privacy: EyeOff };
const DEVICE = Platform.OS === 'web' ? 'browser' : 'phone';

/** Says what the position is for, before the system's own question, and what to do after a no. */
export function LocationDialog() {
  const { t } = useTranslation();
  const step = useLocationStep();
  const maySetByHand = Boolean(useManualPosition());
  const ask = useMutation({ mutationFn: askToLocate, onSettled: () => goOnline(null) });
  const refused = step === 'refused';
  return (
    <Dialog
      visible={refused || step === 'explain'}
      title={t(`duty.location.${DEVICE}.title`)}
      onClose={() => setLocationStep(null)}
    >
      {refused ? (
        <Notice tone="warning" title={t('duty.location.refused')}>
          {t(`duty.location.${DEVICE}.mend`)}
        </Notice>
      ) : (
        <>
          <Text color="textMuted">{t(`duty.location.${DEVICE}.body`)}</Text>
          <Stack gap="xs">
            {Object.entries(REASONS).map(([reason, icon]) => (
              <ListRow
                key={reason}
                icon={icon}
                title={t(`duty.location.${reason}.title`)}
                subtitle={t(`duty.location.${reason}.body`)}
              />
            ))}
          </Stack>
        </>
      )}
      <Stack gap="xs">
        {refused && openLocationSettings && (
          <Button label={t('duty.location.settings')} onPress={openLocationSettings} />
        )}
        <Button
          label={t(refused ? 'controls.retry' : 'controls.continue')}
          variant={refused ? 'outline' : 'filled'}
          loading={ask.isPending}
          onPress={ask.mutate}
        />
        {maySetByHand && (
          <Button
            small
            variant="ghost"
            label={t('duty.place.instead')}
            onPress={() => setLocationStep('place')}
          />
        )}
      </Stack>
    </Dialog>
  );
}
