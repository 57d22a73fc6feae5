import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssignDriver, useCandidates } from '../../hooks/operator/useOperations';
import { formatMinutes } from '../../utils/format';
import {
  Badge,
  Button,
  Card,
  Dialog,
  EmptyState,
  ErrorNotice,
  QueryState,
  Row,
  SkeletonCards,
  Stack,
  Text,
} from '../common';
import { DriverLine } from './DriverLine';

export function AssignDialog({ trip, onClose }) {
  const { t } = useTranslation();
  const candidates = useCandidates(trip.id);
  const assign = useAssignDriver(trip.id);
  const [chosenId, setChosenId] = useState(null);
  // Should a driver accept while this list is open, the server refuses to replace them unseen.
  const [currentDriverId] = useState(trip.driverId);
  const drivers = candidates.data?.filter(({ id }) => id !== currentDriverId);

  return (
    <Dialog
      visible
      title={currentDriverId ? t('operate.reassign') : t('operate.assign')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={assign.error} />
          <Button
            label={t('operate.assignConfirm')}
            disabled={!chosenId}
            loading={assign.isPending}
            onPress={() =>
              assign.mutate({ driverId: chosenId, currentDriverId }, { onSuccess: onClose })
            }
          />
        </>
      }
    >
      <QueryState query={candidates} skeleton={<SkeletonCards count={2} />}>
        {() =>
          drivers.length === 0 ? (
            <EmptyState
              icon={UserX}
              tone="neutral"
              title={t('operate.nobody')}
              body={t('operate.nobodyBody')}
            />
          ) : (
            <Stack gap="sm" role="radiogroup" aria-label={t('operate.byRoadTime')}>
              <Text variant="small" color="textMuted">
                {t('operate.byRoadTime')}
              </Text>
              {drivers.map((driver) => (
                <Card
                  key={driver.id}
                  role="radio"
                  aria-checked={driver.id === chosenId}
                  selected={driver.id === chosenId}
                  onPress={() => setChosenId(driver.id)}
                >
                  <DriverLine driver={driver} />
                  <Row spread wrap gap="sm">
                    <Badge
                      tone={driver.online ? 'success' : 'neutral'}
                      label={driver.online ? t('operate.online') : t('operate.offline')}
                    />
                    <Text variant="strong">
                      {driver.etaMin === null
                        ? t('operate.noRoadTime')
                        : t('operate.away', { time: formatMinutes(driver.etaMin) })}
                    </Text>
                  </Row>
                </Card>
              ))}
            </Stack>
          )
        }
      </QueryState>
    </Dialog>
  );
}
