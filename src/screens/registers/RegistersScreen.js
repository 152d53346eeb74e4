import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import {memo} from 'react';
import {RowGroup} from '../../components/Card';
import {TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen, ScrollBody} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {groupBy} from '../../domain/groupBy';
import {useToday} from '../../hooks/useToday';
import {useText} from '../../languages/useText';
import {combineQueries} from '../../store/combineQueries';
import {useListDeadlinesQuery} from '../../store/deadlinesApi';
import {
  useCountActiveRecordsQuery,
  useGetFirmQuery,
} from '../../store/registersApi';
import {RECORD_ICONS} from '../../theme/recordIcons';
import {ClientsCard} from './ClientsCard';
import {getDueBadge, getDueTone, listAttentionBadges} from './dueStatus';
import {formatRowDate} from './rowTexts';

const RESOURCE_TYPES = ['worker', 'equipment', 'chemical'];

const RegisterOverview = memo(function RegisterOverview({
  counts,
  deadlines,
  firm,
  today,
  navigation,
}) {
  const text = useText();
  const {t} = text;
  const deadlinesByType = groupBy(deadlines, deadline => deadline.recordType);
  const getDeadlines = type => deadlinesByType.get(type) ?? [];
  const openList = type => navigation.navigate('RecordList', {type});
  const [registration] = getDeadlines('registration');

  const renderRegister = (type, rowProps) => (
    <ListRow
      key={type}
      icon={RECORD_ICONS[type]}
      tone={getDueTone(getDeadlines(type)[0])}
      title={t(`registers.title.${type}`)}
      onPress={() => openList(type)}
      {...rowProps}
    />
  );

  return (
    <ScrollBody>
      <ClientsCard
        counts={counts}
        deadlines={getDeadlines('tank')}
        onPress={() => openList('client')}
      />
      <SectionTitle>{t('registers.resources')}</SectionTitle>
      <RowGroup>
        {RESOURCE_TYPES.map(type =>
          renderRegister(type, {
            subtitle: t(`registers.count.${type}`, {count: counts[type]}),
            badge: listAttentionBadges(getDeadlines(type), t)[0],
          }),
        )}
      </RowGroup>
      <SectionTitle>{t('registers.yourFirm')}</SectionTitle>
      <RowGroup>
        {renderRegister('registration', {
          subtitle: registration
            ? t('registers.validUntil', {
                date: formatRowDate(registration.dueOn, text),
              })
            : t('common.notSet'),
          badge: registration && getDueBadge(registration, today, text),
        })}
        <ListRow
          icon={Store}
          title={t('registers.firm.title')}
          subtitle={firm?.name ?? t('common.notSet')}
          onPress={() => navigation.navigate('FirmProfile')}
        />
      </RowGroup>
    </ScrollBody>
  );
});

export function RegistersScreen({navigation}) {
  const {t} = useText();
  const today = useToday();
  const query = combineQueries({
    counts: useCountActiveRecordsQuery(),
    deadlines: useListDeadlinesQuery(today),
    firm: useGetFirmQuery(),
  });
  const header = (
    <TabHeader title={t('tabs.Registers')}>
      <IconButton
        icon={Search}
        label={t('common.search')}
        onPress={() => navigation.navigate('Search')}
      />
    </TabHeader>
  );
  return (
    <Screen isTab header={header}>
      <QueryView query={query}>
        {data => (
          <RegisterOverview {...data} today={today} navigation={navigation} />
        )}
      </QueryView>
    </Screen>
  );
}
