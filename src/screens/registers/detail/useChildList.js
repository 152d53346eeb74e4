import {indexFirstDeadlines} from '../../../domain/recordDeadlines';
import {useToday} from '../../../hooks/useToday';
import {useText} from '../../../languages/useText';
import {RECORD_ICONS} from '../../../theme/recordIcons';
import {splitByArchive} from '../list/listSections';
import {RecordRow} from '../RecordRow';

/** Returns the `list` of `DetailLayout` for a client's properties or a property's tanks. */
export function useChildList(type, records, deadlines) {
  const {t} = useText();
  const today = useToday();
  const deadlineIndex = indexFirstDeadlines(deadlines, [type]);
  return {
    sections: splitByArchive(records, t(`registers.title.${type}`), t),
    renderRow: record => (
      <RecordRow
        type={type}
        record={record}
        deadline={deadlineIndex.get(record.id)}
        today={today}
      />
    ),
    emptyIcon: RECORD_ICONS[type],
    emptyMessage: t(`registers.emptyMessage.${type}`),
  };
}
