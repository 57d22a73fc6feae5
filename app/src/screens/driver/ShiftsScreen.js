import { useTranslation } from 'react-i18next';
import { Button, QueryState, Screen, SkeletonCards, Text, ValueRow } from '../../components/common';
import { ComingDays } from '../../components/shifts/ComingDays';
import { Section } from '../../components/ui/Section';
import { useRota } from '../../hooks/driver/useShifts';
import { shortName } from '../../utils/draft';
import { hoursText, runsOf, weekdayName } from '../../utils/shifts';

const runName = ({ first, last }) =>
  first === last
    ? weekdayName(first, 'long')
    : `${weekdayName(first, 'short')} – ${weekdayName(last, 'short')}`;

function UsualWeek({ week, onEdit }) {
  const { t } = useTranslation();
  return (
    <Section title={t('shifts.week')}>
      {week ? (
        <>
          {runsOf(week.days).map((run) => (
            <ValueRow key={run.first} strong label={runName(run)} value={hoursText(run)} />
          ))}
          <ValueRow label={t('shifts.base.title')} value={shortName(week.base)} />
          <Button small variant="outline" label={t('shifts.changeWeek')} onPress={onEdit} />
        </>
      ) : (
        <>
          <Text color="textMuted">{t('shifts.noWeek')}</Text>
          <Button label={t('shifts.setWeek')} onPress={onEdit} />
        </>
      )}
    </Section>
  );
}

/** A driver's own shifts or, for an operator, those of the `driverId` and `name` in the params. */
export function ShiftsScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const query = useRota(params.driverId);
  return (
    <Screen
      quiet
      leading={params.driverId ? 'back' : 'close'}
      title={t('shifts.title')}
      subtitle={params.name}
    >
      <QueryState query={query} skeleton={<SkeletonCards count={2} />}>
        {(rota) => (
          <>
            <UsualWeek week={rota.week} onEdit={() => navigation.navigate('UsualWeek', params)} />
            <ComingDays rota={rota} driverId={params.driverId} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
