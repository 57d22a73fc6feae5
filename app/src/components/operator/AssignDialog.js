import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAssignDriver,
  useCandidates,
  useUnassignDriver,
} from '../../hooks/operator/useOperations';
import { dotted, driverName, routeText, shortPlace } from '../../utils/desk';
import { formatClock, formatDateTime, formatMinutes } from '../../utils/format';
import {
  Button,
  ConfirmDialog,
  Dialog,
  EmptyState,
  ErrorNotice,
  Notice,
  QueryState,
  SkeletonCards,
  Stack,
  Text,
} from '../common';
import { Candidate } from './Candidate';

const FIRST_SHOWN = 8;

const tripLine = (trip) => dotted(formatDateTime(trip.pickupAt), routeText(trip));

/** All that giving the trip to this driver would do. */
function Consequences({ trip, candidate }) {
  const { t } = useTranslation();
  const { reason, lateMin, upgrade, displaced } = candidate;
  const name = driverName(candidate);
  const lines = [
    lateMin > 0
      ? t('assign.arrivesLate', { name, time: formatMinutes(lateMin) })
      : t('assign.gets', { name }),
    trip.driver && t('assign.loses', { name: driverName(trip.driver) }),
    upgrade && t('assign.upgrade'),
    reason && !['late', 'displaces'].includes(reason) && t(`assign.why.${reason}`),
    ...displaced.map(({ pickupAt, pickupAddress, takenBy }) => {
      const other = {
        time: formatClock(pickupAt),
        place: shortPlace(pickupAddress),
        name: takenBy,
      };
      return takenBy === null ? t('assign.orphans', other) : t('assign.passesOn', other);
    }),
  ];
  const isSafe = candidate.fits && displaced.every(({ takenBy }) => takenBy !== null);
  return <Notice tone={isSafe ? 'success' : 'warning'}>{lines.filter(Boolean).join('\n')}</Notice>;
}

/** With a `driverId`, it starts with that driver chosen, and alone in the list. */
export function AssignDialog({ trip, driverId = null, onClose }) {
  const { t } = useTranslation();
  const candidates = useCandidates(trip.id);
  const assign = useAssignDriver(trip.id);
  const [chosenId, setChosenId] = useState(driverId);
  const [shownCount, setShownCount] = useState(driverId ? 0 : FIRST_SHOWN);
  // Should a driver accept while this list is open, the server refuses to replace them unseen.
  const [currentDriverId] = useState(trip.driverId);
  const drivers = candidates.data?.drivers.filter(({ id }) => id !== currentDriverId) ?? [];
  const shown = drivers.filter(({ id }, index) => index < shownCount || id === chosenId);
  const chosen = drivers.find(({ id, assignable }) => id === chosenId && assignable);

  const confirm = () =>
    assign.mutate(
      { driverId: chosenId, currentDriverId, force: chosen.reason === 'displaces' },
      { onSuccess: onClose, onError: () => candidates.refetch() },
    );
  return (
    <Dialog
      visible
      title={currentDriverId ? t('operate.reassign') : t('operate.assign')}
      onClose={onClose}
      footer={
        <>
          {chosen && <Consequences trip={trip} candidate={chosen} />}
          <ErrorNotice error={assign.error} />
          <Button
            label={t('operate.assignConfirm')}
            disabled={!chosen}
            loading={assign.isPending}
            onPress={confirm}
          />
        </>
      }
    >
      <Text color="textMuted">{tripLine(trip)}</Text>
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
            <Stack gap="sm" role="radiogroup" aria-label={t('timeline.whoFits')}>
              {shown.map((candidate) => (
                <Candidate
                  key={candidate.id}
                  candidate={candidate}
                  chosen={candidate === chosen}
                  onChoose={() => setChosenId(candidate.id)}
                />
              ))}
            </Stack>
          )
        }
      </QueryState>
      {shown.length < drivers.length && (
        <Button
          small
          variant="ghost"
          label={t('assign.others')}
          onPress={() => setShownCount(shownCount + 3 * FIRST_SHOWN)}
        />
      )}
    </Dialog>
  );
}

export function UnassignDialog({ trip, onClose }) {
  const { t } = useTranslation();
  const candidates = useCandidates(trip.id);
  const unassign = useUnassignDriver(trip.id);
  const [{ driverId: currentDriverId, driver }] = useState(trip);
  return (
    <ConfirmDialog
      visible
      title={driver ? t('assign.removeNamed', { name: driverName(driver) }) : t('operate.unassign')}
      body={tripLine(trip)}
      confirmLabel={t('operate.unassign')}
      disabled={!candidates.data}
      loading={unassign.isPending}
      error={unassign.error}
      onConfirm={() => unassign.mutate({ currentDriverId }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <QueryState query={candidates} skeleton={<SkeletonCards count={1} />}>
        {({ ifRemoved }) =>
          ifRemoved ? (
            <Notice tone="success">{t('assign.wouldAsk', { name: driverName(ifRemoved) })}</Notice>
          ) : (
            <Notice tone="warning">{t('assign.nobodyElse')}</Notice>
          )
        }
      </QueryState>
    </ConfirmDialog>
  );
}
