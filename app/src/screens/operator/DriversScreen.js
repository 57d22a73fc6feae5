import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Screen } from '../../components/common';
import { DriverFile } from '../../components/operator/DriverFile';
import { DriverLine } from '../../components/operator/DriverLine';
import { PapersWarning } from '../../components/operator/DriverPapers';
import { SplitView, useSelection } from '../../components/operator/SplitView';
import { ListTabs } from '../../components/ui/ListTabs';
import { PagedList } from '../../components/ui/PagedList';
import { useDrivers } from '../../hooks/operator/useFleet';

const STATUSES = ['approved', 'suspended'];

export function DriversScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState(STATUSES[0]);
  const [driverId, select] = useSelection((id) => ['DriverFile', { driverId: id }]);
  return (
    <SplitView
      detail={
        driverId ? (
          <DriverFile key={driverId} driverId={driverId} leading={null} />
        ) : (
          <EmptyState
            icon={Users}
            tone="neutral"
            title={t('drivers.choose')}
            body={t('drivers.chooseBody')}
          />
        )
      }
    >
      <Screen quiet scroll={false} leading="menu" title={t('menu.Drivers')}>
        <ListTabs tabs={STATUSES} texts="approvals" value={status} onChange={setStatus} />
        <PagedList
          key={status}
          query={useDrivers(status)}
          renderItem={(driver) => (
            <Card selected={driver.id === driverId} onPress={() => select(driver.id)}>
              <DriverLine driver={driver} />
              <PapersWarning papers={driver.papers} />
            </Card>
          )}
          empty={
            <EmptyState
              icon={Users}
              title={t(`approvals.none.${status}`)}
              body={t('approvals.noneBody')}
            />
          }
        />
      </Screen>
    </SplitView>
  );
}

export const DriverFileScreen = ({ route: { params } }) => (
  <DriverFile key={params.driverId} driverId={params.driverId} />
);
