import {ListRow} from '../../components/ListRow';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {usePushScreen} from '../../hooks/usePushScreen';
import {useText} from '../../languages/useText';
import {RECORD_ICONS} from '../../theme/recordIcons';
import {getDueBadge, getDueTone} from './dueStatus';
import {ROW_TEXTS} from './rowTexts';

/** Opens a record's detail. `deadlines` are the record's own, most urgent first. */
export function RecordRow({type, record, deadlines = [], today}) {
  const text = useText();
  const pushScreen = usePushScreen();
  const isNarrow = useIsNarrow();
  const [deadline] = deadlines;
  const isInactive = record.archivedAt || record.hasArchivedParent;
  return (
    <ListRow
      icon={!isNarrow && RECORD_ICONS[type]}
      tone={isInactive ? 'neutral' : getDueTone(deadline)}
      badge={deadline && getDueBadge(deadline, today, text)}
      onPress={() => pushScreen('RecordDetail', {type, id: record.id})}
      {...ROW_TEXTS[type](record, text, deadlines)}
    />
  );
}
