import {groupBy} from '../../domain/groupBy';
import {describeDeadline} from '../../languages/describeDeadline';

// With the line that counts the rest, this fills an iPhone's lock-screen preview.
const MAX_LINE_COUNT = 3;

function formatSubject(deadline, text) {
  const {title, detail} = describeDeadline(deadline, text);
  return text.joinDetails(title, detail);
}

function createSingleContent(deadline, text) {
  return {
    title: text.t(`reminders.title.${deadline.deadlineType}`, {
      date: text.formatDate(deadline.dueOn),
    }),
    body: formatSubject(deadline, text),
    data: {
      route: 'RecordDetail',
      params: JSON.stringify({
        type: deadline.recordType,
        id: deadline.recordId,
        deadlineType: deadline.deadlineType,
      }),
    },
  };
}

/** The registration comes first, so that a long list never cuts it off. */
function sortByImportance(deadlines) {
  const groups = groupBy(deadlines, ({deadlineType, dueOn}) =>
    deadlineType === 'registration' ? '' : dueOn,
  );
  return [...groups.keys()].sort().flatMap(key => groups.get(key));
}

function createListContent(deadlines, text) {
  const {t, formatDate} = text;
  const sorted = sortByImportance(deadlines);
  const lines = sorted.slice(0, MAX_LINE_COUNT).map(deadline =>
    t('reminders.line', {
      date: formatDate(deadline.dueOn),
      subject: formatSubject(deadline, text),
    }),
  );
  if (sorted.length > MAX_LINE_COUNT) {
    lines.push(
      t('reminders.moreLines', {
        remainingCount: sorted.length - MAX_LINE_COUNT,
        date: formatDate(sorted[MAX_LINE_COUNT].dueOn),
      }),
    );
  }
  return {
    title: t('reminders.listTitle', {deadlineCount: sorted.length}),
    body: lines.join('\n'),
    data: {route: 'Tabs', params: JSON.stringify({screen: 'Home'})},
  };
}

/** A digest can fire early or be read late, so its text gives dates and no day counts. */
export function createNotification({id, timestamp, deadlines}, text) {
  return {
    id,
    timestamp,
    channel: {id: 'deadlines', name: text.t('reminders.channel')},
    ...(deadlines.length === 1
      ? createSingleContent(deadlines[0], text)
      : createListContent(deadlines, text)),
  };
}
