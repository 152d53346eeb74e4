import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow} from '../../components/ListRow';
import {isTrainingShortfall} from '../../domain/deadlines';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {
  describeDeadline,
  describeTrainingShortfall,
} from '../../languages/describeDeadline';
import {useText} from '../../languages/useText';
import {DEADLINE_ICONS} from '../../theme/deadlineIcons';
import {URGENCY_TONES} from '../../theme/palettes';

function describeStatus(deadline, today, text) {
  const {deadlineType, dueOn} = deadline;
  if (isTrainingShortfall(deadline)) {
    const {progress, shortfall} = describeTrainingShortfall(deadline, text);
    return {status: progress, badgeLabel: shortfall};
  }
  if (dueOn === null) {
    return {status: text.t(`deadlines.unsetReason.${deadlineType}`)};
  }
  return {
    status: text.preventWrap(text.formatNearDate(dueOn, today)),
    badgeLabel: text.formatTimeLeft(dueOn, today),
  };
}

export const DeadlineRow = memo(function DeadlineRow({deadline, today}) {
  const text = useText();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const {title, detail} = describeDeadline(deadline, text);
  const {status, badgeLabel} = describeStatus(deadline, today, text);
  const tone = URGENCY_TONES[deadline.urgency];
  return (
    <ListRow
      icon={!isNarrow && DEADLINE_ICONS[deadline.deadlineType]}
      tone={tone}
      title={title}
      subtitle={text.joinDetails(detail, status)}
      badge={badgeLabel && {label: badgeLabel, tone}}
      onPress={() =>
        navigation.navigate('RecordDetail', {
          type: deadline.recordType,
          id: deadline.recordId,
          deadlineType: deadline.deadlineType,
        })
      }
    />
  );
});
