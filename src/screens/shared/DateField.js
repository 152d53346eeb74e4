import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {SelectField} from '../../components/SelectField';
import {parseDate, toDate} from '../../domain/dates';
import {useAdapters} from '../../hooks/AppContext';
import {useText} from '../../languages/useText';
import {DateTimeDialog} from './DateTimeDialog';

/** Edits a `YYYY-MM-DD` value. An optional date can be cleared to null. */
export function DateField({value, onChange, ...fieldProps}) {
  const {t, formatDate} = useText();
  const {clock} = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        icon={Calendar}
        valueText={value && formatDate(value)}
        placeholder={t('common.notSet')}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.isOptional ? () => onChange(null) : undefined}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimeDialog
          title={fieldProps.label}
          mode="date"
          initialValue={value ? parseDate(value) : clock.getNow()}
          onSelect={date => onChange(toDate(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
