import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';

const DATE_FORMAT = 'yyyy-MM-dd';

export function ChoiceRows({rows, controls, onChange}) {
  return rows.map(({name, label, choices}) => (
    <div key={name} className="row" role="group" aria-label={label}>
      {label}
      <div className="choices">
        {choices.map(([value, choiceLabel]) => (
          <button
            key={choiceLabel}
            aria-pressed={controls[name] === value}
            onClick={() => onChange({[name]: value})}>
            {choiceLabel}
          </button>
        ))}
      </div>
    </div>
  ));
}

export function DateRow({clockOffsetMs, onChange}) {
  function changeDate({target: {value, validity}}) {
    if (validity.valid) {
      const time = format(new Date(), 'HH:mm');
      const pattern = `${DATE_FORMAT} HH:mm`;
      onChange({now: value && parse(`${value} ${time}`, pattern, new Date())});
    }
  }

  return (
    <label className="row">
      Today’s date
      <input
        type="date"
        min="2000-01-01"
        max="2099-12-31"
        defaultValue={format(Date.now() + clockOffsetMs, DATE_FORMAT)}
        onChange={changeDate}
      />
    </label>
  );
}
