import {memo} from 'react';
import {filterRecordDeadlines} from '../../domain/recordDeadlines';
import {useToday} from '../../hooks/useToday';
import {useText} from '../../languages/useText';
import {combineQueries} from '../../store/combineQueries';
import {useListDeadlinesQuery} from '../../store/deadlinesApi';
import {useGetRecordQuery} from '../../store/registersApi';
import {ChemicalDetail} from './detail/ChemicalDetail';
import {ClientDetail, useClientQueries} from './detail/ClientDetail';
import {EquipmentDetail, useEquipmentQueries} from './detail/EquipmentDetail';
import {PropertyDetail, usePropertyQueries} from './detail/PropertyDetail';
import {RegistrationDetail} from './detail/RegistrationDetail';
import {TankDetail, useTankQueries} from './detail/TankDetail';
import {useWorkerQueries, WorkerDetail} from './detail/WorkerDetail';
import {PendingScreen} from './PendingScreen';

/**
 * `Detail` receives `record`, its `deadlines` (most urgent first), and the data
 * of each query from `useQueries(id)`.
 */
const DETAILS = {
  client: {Detail: ClientDetail, useQueries: useClientQueries},
  property: {Detail: PropertyDetail, useQueries: usePropertyQueries},
  tank: {Detail: TankDetail, useQueries: useTankQueries},
  worker: {Detail: WorkerDetail, useQueries: useWorkerQueries},
  equipment: {Detail: EquipmentDetail, useQueries: useEquipmentQueries},
  chemical: {Detail: ChemicalDetail},
  registration: {Detail: RegistrationDetail},
};

function useNoQueries() {
  return {};
}

// A save refetches the queries of every screen in the stack. Only changed data redraws.
const LoadedDetail = memo(function LoadedDetail({type, deadlines, ...props}) {
  const {Detail} = DETAILS[type];
  return (
    <Detail
      {...props}
      deadlines={filterRecordDeadlines(deadlines, type, props.record.id)}
    />
  );
});

function RecordDetail({type, id, deadlineType}) {
  const {t} = useText();
  const {useQueries = useNoQueries} = DETAILS[type];
  const record = useGetRecordQuery({type, id});
  const deadlines = useListDeadlinesQuery(useToday());
  const query = combineQueries({record, deadlines, ...useQueries(id)});
  if (query.data?.record) {
    return (
      <LoadedDetail type={type} deadlineType={deadlineType} {...query.data} />
    );
  }
  return (
    <PendingScreen
      title={t(`registers.title.${type}`)}
      query={record.data === null ? record : query}
    />
  );
}

export function RecordDetailScreen({route: {params}}) {
  // Each type calls its own hooks, so another record needs a new instance.
  return <RecordDetail key={params.id} {...params} />;
}
