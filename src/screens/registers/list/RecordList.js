import SearchX from 'lucide-react-native/icons/search-x';
import {memo, useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {GroupedList} from '../../../components/GroupedList';
import {SearchField} from '../../../components/SearchField';
import {indexFirstDeadlines} from '../../../domain/recordDeadlines';
import {useToday} from '../../../hooks/useToday';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';
import {LimitUsage} from '../../subscription/LimitUsage';
import {RecordRow} from '../RecordRow';
import {createListSections, prepareEntries} from './listSections';

/** The searchable rows of a register. `properties` is given for the clients only. */
export const RecordList = memo(function RecordList({
  type,
  records,
  properties,
  deadlines,
}) {
  const {t} = useText();
  const today = useToday();
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText);
  const entries = useMemo(
    () => prepareEntries(type, records, properties),
    [type, records, properties],
  );
  const deadlineIndex = useMemo(
    () =>
      indexFirstDeadlines(deadlines, properties ? [type, 'property'] : [type]),
    [deadlines, properties, type],
  );
  const sections = useMemo(
    () =>
      createListSections(
        {type, entries, properties, searchText, deadlineIndex},
        t,
      ),
    [type, entries, properties, searchText, deadlineIndex, t],
  );
  return (
    <>
      <View style={styles.tools}>
        <SearchField
          value={typedText}
          onChangeText={setTypedText}
          placeholder={t(`registers.searchHint.${type}`)}
        />
        <LimitUsage type={type} />
      </View>
      <GroupedList
        sections={sections}
        keyboardDismissMode="on-drag"
        renderRow={entry => (
          <RecordRow
            type={entry.type}
            record={entry}
            deadline={deadlineIndex.get(entry.id)}
            today={today}
          />
        )}
        empty={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            message={t('common.noMatches', {query: searchText})}
          />
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  tools: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
