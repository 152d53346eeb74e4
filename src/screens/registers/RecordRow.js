import {memo} from 'react';
import {ListRow} from '../../components/ListRow';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {usePushScreen} from '../../hooks/usePushScreen';
import {useText} from '../../languages/useText';
import {RECORD_ICONS} from '../../theme/recordIcons';
import {getDueBadge, getDueTone} from './dueStatus';
import {ROW_TEXTS} from './rowTexts';

/** Opens a record's detail. `deadline` is the record's most urgent one, if any. */
export const RecordRow = memo(function RecordRow({
  type,
  record,
  deadline,
  today,
}) {
  const text = useText();
  const pushScreen = usePushScreen();
  const isNarrow = useIsNarrow();
  const isInactive = record.archivedAt || record.hasArchivedParent;
  return (
    <ListRow
      icon={!isNarrow && RECORD_ICONS[type]}
      tone={isInactive ? 'neutral' : getDueTone(deadline)}
      badge={deadline && getDueBadge(deadline, today, text)}
      onPress={() => pushScreen('RecordDetail', {type, id: record.id})}
      {...ROW_TEXTS[type](record, text, deadline)}
    />
  );
});
