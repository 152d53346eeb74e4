import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {LoadingState, QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useToday} from '../../hooks/useToday';
import {useText} from '../../languages/useText';
import {
  useGetSetupProgressQuery,
  useListDeadlinesQuery,
} from '../../store/deadlinesApi';
import {DeadlineList, NO_FILTER} from './DeadlineList';
import {TypeFilter} from './TypeFilter';
import {Welcome} from './Welcome';

export function HomeScreen() {
  const {t, formatDate} = useText();
  const navigation = useNavigation();
  const today = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  const deadlinesQuery = useListDeadlinesQuery(today);
  const {data: progress, isLoading} = useGetSetupProgressQuery();
  const {data: deadlines} = deadlinesQuery;
  const isSettingUp =
    progress && !(progress.hasFirm && progress.hasTank && progress.hasJob);
  const isWelcome = isSettingUp && !progress.hasJob && deadlines?.length === 0;

  const header = (
    <TabHeader
      overline={formatDate(today, 'weekday')}
      title={isWelcome ? t('setup.welcome') : t('home.title')}>
      {deadlines?.length > 0 && (
        <TypeFilter
          deadlines={deadlines}
          selectedType={filter.type}
          onSelect={type => setFilter({...filter, type})}
        />
      )}
      {!isWelcome && (
        <IconButton
          icon={Search}
          label={t('common.search')}
          onPress={() => navigation.navigate('Search')}
        />
      )}
    </TabHeader>
  );

  function renderBody() {
    if (isLoading) {
      return <LoadingState />;
    }
    if (isWelcome) {
      return <Welcome progress={progress} />;
    }
    return (
      <DeadlineList
        deadlines={deadlines}
        today={today}
        filter={filter}
        onChangeFilter={setFilter}
        setupProgress={isSettingUp ? progress : null}
      />
    );
  }

  return (
    <Screen isTab header={header}>
      <QueryView query={deadlinesQuery}>{renderBody}</QueryView>
    </Screen>
  );
}
