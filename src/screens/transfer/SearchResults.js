import SearchX from 'lucide-react-native/icons/search-x';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {useText} from '../../languages/useText';
import {useSearchRecordsQuery} from '../../store/transferApi';
import {SearchResultRow} from './SearchResultRow';

export const SEARCH_TYPES = ['client', 'property', 'tank', 'job'];

const OVERVIEW_LIMIT = 4;
const TYPE_LIMIT = 100;

const getItemKey = ({type, record}) => `${type} ${record?.id}`;

/** The first matches of every type, or many of `selectedType`. */
export function SearchResults({query, selectedType, onSelectType}) {
  const {t} = useText();
  const isOverview = selectedType === 'all';
  const searchQuery = useSearchRecordsQuery({
    query,
    types: isOverview ? SEARCH_TYPES : [selectedType],
    limit: isOverview ? OVERVIEW_LIMIT : TYPE_LIMIT,
    kindLabels: t('terms.tankKind', {returnObjects: true}),
  });

  // An item without a record stands for the matches past the limit.
  const toSection = ({type, results, hasMore}) => ({
    title: isOverview ? t(`search.groups.${type}`) : null,
    items: [
      ...results.map(record => ({type, record})),
      ...(hasMore ? [{type}] : []),
    ],
  });

  function renderRow({type, record}) {
    if (record) {
      return <SearchResultRow type={type} record={record} />;
    }
    return isOverview ? (
      <ListRow
        title={t(`search.showMore.${type}`)}
        titleColor="accent"
        onPress={() => onSelectType(type)}
      />
    ) : (
      <ListRow
        title={t('search.limited', {count: TYPE_LIMIT})}
        subtitle={t('search.limitedHint')}
      />
    );
  }

  const empty = (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('search.noResults')}
      message={t('common.noMatches', {query})}>
      {!isOverview && (
        <Button
          variant="secondary"
          label={t('search.searchAll')}
          onPress={() => onSelectType('all')}
        />
      )}
    </EmptyState>
  );

  return (
    <QueryView query={searchQuery}>
      {groups => (
        <GroupedList
          sections={groups.map(toSection)}
          getKey={getItemKey}
          renderRow={renderRow}
          empty={empty}
          keyboardDismissMode="on-drag"
        />
      )}
    </QueryView>
  );
}
