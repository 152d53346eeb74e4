import {ListRow} from '../../components/ListRow';
import {usePushScreen} from '../../hooks/usePushScreen';
import {useText} from '../../languages/useText';
import {RECORD_ICONS} from '../../theme/recordIcons';
import {JobRow} from '../shared/JobRow';

const TEXT_GETTERS = {
  client: client => ({title: client.name, subtitle: client.contact}),
  property: property => ({
    title: property.name,
    subtitle: [property.clientName, property.location]
      .filter(Boolean)
      .join('\n'),
  }),
  tank: (tank, {formatCapacity, formatTank, joinDetails}) => ({
    title: formatTank(tank),
    subtitle: joinDetails(tank.propertyName, formatCapacity(tank.capacityM3)),
  }),
};

export function SearchResultRow({type, record}) {
  const text = useText();
  const {t, formatDate, formatJobTank, joinDetails} = text;
  const pushScreen = usePushScreen();
  if (type === 'job') {
    const subtitle = [
      joinDetails(record.reportNumber, formatDate(record.workDate)),
      formatJobTank(record),
    ].join('\n');
    return <JobRow job={record} subtitle={subtitle} />;
  }
  return (
    <ListRow
      icon={RECORD_ICONS[type]}
      tone={record.isArchived ? 'neutral' : 'accent'}
      badge={record.isArchived ? {label: t('search.archived')} : undefined}
      onPress={() => pushScreen('RecordDetail', {type, id: record.id})}
      {...TEXT_GETTERS[type](record, text)}
    />
  );
}
