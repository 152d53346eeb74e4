import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {QueryView} from '../../components/QueryView';
import {Screen, ScrollBody} from '../../components/Screen';
import {useToday} from '../../hooks/useToday';
import {useText} from '../../languages/useText';
import {combineQueries} from '../../store/combineQueries';
import {useListDeadlinesQuery} from '../../store/deadlinesApi';
import {
  useListPropertiesQuery,
  useListRecordsQuery,
} from '../../store/registersApi';
import {RECORD_ICONS} from '../../theme/recordIcons';
import {AddButton} from './AddButton';
import {RecordList} from './list/RecordList';

export function RecordListScreen({route}) {
  const {type} = route.params;
  const {t} = useText();
  const isClientList = type === 'client';
  const records = useListRecordsQuery({type});
  const properties = useListPropertiesQuery(undefined, {skip: !isClientList});
  const deadlines = useListDeadlinesQuery(useToday());
  const query = combineQueries({
    records,
    deadlines,
    ...(isClientList && {properties}),
  });

  return (
    <Screen
      header={<Header title={t(`registers.title.${type}`)} />}
      footer={<AddButton type={type} />}>
      <QueryView query={query}>
        {data =>
          data.records.length > 0 ? (
            <RecordList type={type} {...data} />
          ) : (
            <ScrollBody>
              <EmptyState
                icon={RECORD_ICONS[type]}
                title={t(`registers.emptyTitle.${type}`)}
                message={t(`registers.emptyMessage.${type}`)}
              />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
