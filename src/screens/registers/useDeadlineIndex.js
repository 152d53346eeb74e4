import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {indexDeadlinesByRecord} from '../../domain/recordDeadlines';
import {useToday} from '../../hooks/useToday';
import {combineQueries} from '../../store/combineQueries';
import {useListDeadlinesQuery} from '../../store/deadlinesApi';
import {useListTanksQuery} from '../../store/registersApi';

/**
 * A query whose data is a Map from record id to deadlines, most urgent first.
 * With `tankScope`, the properties and clients of those tanks are in it too.
 */
export function useDeadlineIndex(tankScope) {
  const deadlines = useListDeadlinesQuery(useToday());
  const tanks = useListTanksQuery(tankScope ?? skipToken);
  const query = combineQueries(tankScope ? {deadlines, tanks} : {deadlines});
  const isLoaded = query.data !== undefined;
  const data = useMemo(
    () =>
      isLoaded ? indexDeadlinesByRecord(deadlines.data, tanks.data) : undefined,
    [isLoaded, deadlines.data, tanks.data],
  );
  return {...query, data};
}
