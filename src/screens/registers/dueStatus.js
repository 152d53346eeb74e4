import {isTrainingShortfall} from '../../domain/deadlines';
import {countAttention} from '../../domain/recordDeadlines';
import {describeTrainingShortfall} from '../../languages/describeDeadline';
import {URGENCY_TONES} from '../../theme/palettes';

/** Red or amber while `deadline` is near, and otherwise the accent. */
export function getDueTone(deadline) {
  const tone = URGENCY_TONES[deadline?.urgency] ?? 'neutral';
  return tone === 'neutral' ? 'accent' : tone;
}

function getDueLabel(deadline, today, text) {
  if (isTrainingShortfall(deadline)) {
    return describeTrainingShortfall(deadline, text).shortfall;
  }
  return deadline.dueOn
    ? text.formatTimeLeft(deadline.dueOn, today)
    : text.t('deadlines.urgency.unset');
}

/** Returns the props of the `Badge` that states `deadline`. */
export function getDueBadge(deadline, today, text) {
  return {
    label: getDueLabel(deadline, today, text),
    tone: URGENCY_TONES[deadline.urgency],
  };
}

/** Returns the props of one `Badge` for each urgency that needs action. */
export function listAttentionBadges(deadlines, t) {
  return countAttention(deadlines).map(({urgency, count}) => ({
    label: t(`registers.attention.${urgency}`, {total: count}),
    tone: URGENCY_TONES[urgency],
  }));
}
