import {useNavigation} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import X from 'lucide-react-native/icons/x';
import {memo, useMemo} from 'react';
import {Button} from '../../components/Button';
import {Chip, ChipRow} from '../../components/Chips';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {groupBy} from '../../domain/groupBy';
import {useText} from '../../languages/useText';
import {BackupPrompt} from '../backup/BackupPrompt';
import {RunningTimers} from '../jobs/RunningTimers';
import {ReminderNotice} from '../shared/ReminderNotice';
import {CurrentJobCard} from './CurrentJobCard';
import {DeadlineRow} from './DeadlineRow';
import {SetupChecklist} from './SetupChecklist';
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

function Prompts({setupProgress}) {
  return (
    <>
      <ReminderNotice />
      {setupProgress && <SetupChecklist progress={setupProgress} isCompact />}
      <BackupPrompt />
    </>
  );
}

/**
 * The open job, then the counts and the groups of `deadlines` under `filter`.
 * `setupProgress` is null once the set-up is finished.
 */
export const DeadlineList = memo(function DeadlineList({
  deadlines,
  today,
  filter,
  onChangeFilter,
  setupProgress,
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
  const isFiltered = hasDeadlines && Boolean(type || urgency);
  const typeLabel = type && t(`deadlines.type.${type}`);

  return (
    <GroupedList
      sections={sections}
      renderRow={deadline => <DeadlineRow deadline={deadline} today={today} />}
      header={
        <>
          <RunningTimers />
          <CurrentJobCard />
          {isFiltered && type && (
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
          {!isFiltered && <Prompts setupProgress={setupProgress} />}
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
});
