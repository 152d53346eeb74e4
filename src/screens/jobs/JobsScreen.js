import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileStack from 'lucide-react-native/icons/file-stack';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useDeferredValue, useMemo, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip, ChipRow} from '../../components/Chips';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {JOB_STATUSES} from '../../domain/enums';
import {groupBy} from '../../domain/groupBy';
import {useText} from '../../languages/useText';
import {useListJobPagesInfiniteQuery} from '../../store/jobsApi';
import {SPACING} from '../../theme/metrics';
import {useColors} from '../../theme/ThemeContext';
import {JobRow} from '../shared/JobRow';

const NO_FILTER = {status: null, query: ''};

function JobList({pagesQuery, empty}) {
  const {t, formatDate, formatJobTank, joinDetails, preventWrap} = useText();
  const colors = useColors();
  const {data, hasNextPage, isError, isFetching, fetchNextPage} = pagesQuery;
  const sections = useMemo(
    () =>
      [
        ...groupBy(data.pages.flat(), job => job.workDate.slice(0, 7)).values(),
      ].map(items => ({
        title: formatDate(items[0].workDate, 'month'),
        items,
      })),
    [data, formatDate],
  );
  // The section's title gives the year.
  const renderJobRow = job => (
    <JobRow
      job={job}
      subtitle={joinDetails(
        formatJobTank(job),
        preventWrap(formatDate(job.workDate, 'short')),
      )}
    />
  );
  const nextPageState = isError ? (
    <Button
      variant="outline"
      label={t('common.retry')}
      onPress={fetchNextPage}
    />
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
  );
  return (
    <GroupedList
      aria-label={t('jobs.list.label')}
      sections={sections}
      renderRow={renderJobRow}
      empty={empty}
      footer={hasNextPage && nextPageState}
      keyboardDismissMode="on-drag"
      onEndReached={() =>
        hasNextPage && !isFetching && !isError && fetchNextPage()
      }
    />
  );
}

function JobFilter({filter, onChange}) {
  const {t} = useText();
  return (
    <View style={styles.filter}>
      <SearchField
        placeholder={t('jobs.list.searchPlaceholder')}
        value={filter.query}
        onChangeText={query => onChange({...filter, query})}
      />
      <ChipRow>
        {[null, ...JOB_STATUSES].map(status => (
          <Chip
            key={status ?? 'all'}
            label={status ? t(`terms.jobStatus.${status}`) : t('jobs.list.all')}
            isSelected={filter.status === status}
            onPress={() => onChange({...filter, status})}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function JobsScreen() {
  const {t} = useText();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const pagesQuery = useListJobPagesInfiniteQuery(useDeferredValue(filter));
  const isFiltered = filter.status !== null || filter.query !== '';
  const hasNoJobs =
    !isFiltered && pagesQuery.currentData?.pages[0].length === 0;
  const openNewJob = () => navigation.navigate('NewJob', {});

  const header = (
    <TabHeader title={t('tabs.Jobs')}>
      <IconButton
        icon={FileStack}
        label={t('jobs.list.periodExport')}
        onPress={() => navigation.navigate('PeriodExport')}
      />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('jobs.newJob.title')}
        onPress={openNewJob}
        style={styles.newJob}
      />
    </TabHeader>
  );
  const empty = hasNoJobs ? (
    <EmptyState
      icon={ClipboardList}
      title={t('jobs.list.emptyTitle')}
      message={t('jobs.list.emptyMessage')}>
      <Button label={t('jobs.list.emptyAction')} onPress={openNewJob} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      message={t('jobs.list.noMatches')}>
      <Button
        variant="secondary"
        label={t('jobs.list.showAll')}
        onPress={() => setFilter(NO_FILTER)}
      />
    </EmptyState>
  );

  return (
    <Screen isTab header={header}>
      {!hasNoJobs && <JobFilter filter={filter} onChange={setFilter} />}
      <QueryView query={pagesQuery}>
        {() => (
          <JobList key={filter.status} pagesQuery={pagesQuery} empty={empty} />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  newJob: {
    marginLeft: SPACING.xs,
    marginRight: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  filter: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
