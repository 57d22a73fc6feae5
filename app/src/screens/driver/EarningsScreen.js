import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { MINUTE } from '#rules/time.js';
import { EmptyState, Screen } from '../../components/common';
import { WeekCard } from '../../components/driver/WeekCard';
import { PagedList } from '../../components/ui/PagedList';
import { useEarnings } from '../../hooks/driver/useDriving';
import { useNow } from '../../hooks/common/useNow';
import { startOfWeek } from '../../utils/driving';

export function EarningsScreen() {
  const { t } = useTranslation();
  const query = useEarnings();
  const thisWeek = startOfWeek(useNow(MINUTE));
  return (
    <Screen quiet scroll={false} leading="close" title={t('earnings.title')}>
      <PagedList
        query={query}
        items={query.data?.map((week) => ({ ...week, id: week.startsOn }))}
        renderItem={(week) => <WeekCard week={week} current={week.startsOn === thisWeek} />}
        empty={
          <EmptyState
            icon={Wallet}
            title={t('earnings.none.title')}
            body={t('earnings.none.body')}
          />
        }
      />
    </Screen>
  );
}
