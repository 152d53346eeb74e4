import {useNavigation} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import X from 'lucide-react-native/icons/x';
import {useMemo} from 'react';
import {Button} from '../../components/Button';
import {Chip, ChipRow} from '../../components/Chips';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {groupBy} from '../../domain/groupBy';
import {useText} from '../../languages/useText';
import {DeadlineRow} from './DeadlineRow';
import {UrgencyCounts} from './UrgencyCounts';

export const NO_FILTER = {type: null, urgency: null};

function NoDeadlines() {
  const {t} = useText();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={CalendarCheck}
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}>
      <Button
        variant="secondary"
        label={t('home.openRegisters')}
        onPress={() => navigation.navigate('Registers')}
      />
    </EmptyState>
  );
}

function NoMatches({onShowAll}) {
  const {t} = useText();
  return (
    <EmptyState icon={CalendarCheck} message={t('home.noMatches')}>
      <Button
        variant="secondary"
        label={t('home.showAll')}
        onPress={onShowAll}
      />
    </EmptyState>
  );
}

/**
 * The counts and the groups of `deadlines` under `filter`. `header` scrolls above
 * the counts, and `prompts` below them while nothing is filtered.
 */
export function DeadlineList({
  deadlines,
  today,
  filter,
  onChangeFilter,
  header,
  prompts,
}) {
  const {t} = useText();
  const {type, urgency} = filter;
  const deadlinesByUrgency = useMemo(
    () =>
      groupBy(
        deadlines.filter(({deadlineType}) => !type || deadlineType === type),
        deadline => deadline.urgency,
      ),
    [deadlines, type],
  );
  const sections = useMemo(
    () =>
      [...deadlinesByUrgency]
        .filter(([key]) => !urgency || key === urgency)
        .map(([key, items]) => ({title: t(`deadlines.urgency.${key}`), items})),
    [deadlinesByUrgency, t, urgency],
  );
  const hasDeadlines = deadlines.length > 0;
  const typeLabel = type && t(`deadlines.type.${type}`);

  return (
    <GroupedList
      sections={sections}
      renderRow={deadline => <DeadlineRow deadline={deadline} today={today} />}
      header={
        <>
          {header}
          {hasDeadlines && type && (
            <ChipRow>
              <Chip
                icon={X}
                label={typeLabel}
                accessibilityLabel={t('common.clearField', {label: typeLabel})}
                onPress={() => onChangeFilter({...filter, type: null})}
              />
            </ChipRow>
          )}
          {hasDeadlines && (
            <UrgencyCounts
              deadlinesByUrgency={deadlinesByUrgency}
              selectedUrgency={urgency}
              onSelect={value => onChangeFilter({...filter, urgency: value})}
            />
          )}
          {!type && !urgency && prompts}
        </>
      }
      empty={
        hasDeadlines ? (
          <NoMatches onShowAll={() => onChangeFilter(NO_FILTER)} />
        ) : (
          <NoDeadlines />
        )
      }
    />
  );
}
