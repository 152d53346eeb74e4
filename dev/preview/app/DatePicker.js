import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {addYears} from 'date-fns/addYears';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {parse} from 'date-fns/parse';
import {setDate} from 'date-fns/setDate';
import {useState} from 'react';

function Calendar({value, language, onChange}) {
  const [month, setMonth] = useState(setDate(value, 1));
  const days = Array.from({length: 42}, (_, index) =>
    addDays(month, index - month.getDay()),
  );
  const renderStepButton = (label, symbol, targetMonth) => (
    <button aria-label={label} onClick={() => setMonth(targetMonth)}>
      {symbol}
    </button>
  );

  return (
    <>
      <header>
        <strong>
          {month.toLocaleDateString(language, {year: 'numeric', month: 'long'})}
        </strong>
        {renderStepButton('Previous year', '«', addYears(month, -1))}
        {renderStepButton('Previous month', '‹', addMonths(month, -1))}
        {renderStepButton('Next month', '›', addMonths(month, 1))}
        {renderStepButton('Next year', '»', addYears(month, 1))}
      </header>
      <div className="days">
        {days.slice(0, 7).map(day => (
          <small key={day.getDay()}>
            {day.toLocaleDateString(language, {weekday: 'short'})}
          </small>
        ))}
        {days.map(day => (
          <button
            key={day.getTime()}
            aria-label={format(day, 'yyyy-MM-dd')}
            aria-pressed={isSameDay(day, value)}
            disabled={!isSameMonth(day, month)}
            onClick={() => onChange(day)}>
            {day.getDate()}
          </button>
        ))}
      </div>
    </>
  );
}

function TimeInput({value, onChange}) {
  return (
    <input
      type="time"
      data-testid="time-picker"
      defaultValue={format(value, 'HH:mm')}
      onChange={({target}) =>
        target.value && onChange(parse(target.value, 'HH:mm', value))
      }
    />
  );
}

export function DatePicker({mode, colorScheme, ...pickerProps}) {
  const Picker = mode === 'time' ? TimeInput : Calendar;
  return (
    <div className="date-picker" style={{colorScheme}}>
      <Picker {...pickerProps} />
    </div>
  );
}

DatePicker.isDialog = false;
