import {ListRow} from '../../../components/ListRow';
import {usePushScreen} from '../../../hooks/usePushScreen';
import {useText} from '../../../languages/useText';
import {RECORD_ICONS} from '../../../theme/recordIcons';

/**
 * Returns the `list` of `DetailLayout` for a log, newest first. A row takes the
 * props from `getRowProps(entry)` and opens the entry's form.
 */
export function useLogList(type, entries, getRowProps) {
  const {t} = useText();
  const pushScreen = usePushScreen();
  const newestFirst = [...entries]
    .reverse()
    .sort((a, b) => b.date.localeCompare(a.date));
  return {
    sections: [{title: t(`registers.title.${type}`), items: newestFirst}],
    renderRow: entry => (
      <ListRow
        icon={RECORD_ICONS[type]}
        onPress={() => pushScreen('RecordForm', {type, id: entry.id})}
        {...getRowProps(entry)}
      />
    ),
    emptyIcon: RECORD_ICONS[type],
    emptyMessage: t(`registers.emptyMessage.${type}`),
  };
}
