import {parseISO} from 'date-fns/parseISO';
import {getTimePart, toTimestamp} from '../../../domain/dates';
import {createTimestamp} from '../../../domain/jobTimes';
import {useAdapters} from '../../../hooks/AppContext';
import {DateTimeDialog} from '../../shared/DateTimeDialog';

/** Picks a time on `date`, starting from the clock time of `timestamp` or of now. */
export function TimeDialog({date, timestamp, onSelect, ...dialogProps}) {
  const {clock} = useAdapters();
  const initialTime = getTimePart(timestamp ?? toTimestamp(clock.getNow()));
  return (
    <DateTimeDialog
      mode="time"
      initialValue={parseISO(createTimestamp(date, initialTime))}
      onSelect={instant =>
        onSelect(createTimestamp(date, getTimePart(toTimestamp(instant))))
      }
      {...dialogProps}
    />
  );
}
