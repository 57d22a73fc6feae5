import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../components/common';
import { WeekEditor } from '../../components/shifts/WeekEditor';
import { useRota, useWeekChange } from '../../hooks/driver/useShifts';

export function UsualWeekScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const query = useRota(params.driverId);
  const save = useWeekChange(params.driverId);

  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [navigation, save.isSuccess]);

  if (query.data) return <WeekEditor {...params} rota={query.data} save={save} />;
  return (
    <Screen title={t('shifts.week')}>
      <QueryState query={query} />
    </Screen>
  );
}
