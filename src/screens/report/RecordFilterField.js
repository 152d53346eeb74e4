import {useMemo, useState} from 'react';
import {PickerSheet} from '../../components/PickerSheet';
import {QueryView} from '../../components/QueryView';
import {SelectField} from '../../components/SelectField';
import {useListRecordsQuery} from '../../store/registersApi';

/**
 * Narrows a filter to one client or property; null means all. Unlike a
 * `RecordField` it offers archived records, whose history an inspection covers.
 */
export function RecordFilterField({
  type,
  where,
  value,
  onChange,
  ...fieldProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const query = useListRecordsQuery({type, where});
  const options = useMemo(
    () =>
      query.currentData?.map(({id, name, location, searchKey}) => ({
        id,
        title: name,
        subtitle: location,
        searchKey,
      })),
    [query.currentData],
  );
  return (
    <>
      <SelectField
        valueText={options?.find(option => option.id === value)?.title}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
        {...fieldProps}
      />
      {isOpen && (
        <PickerSheet
          isSearchable
          title={fieldProps.label}
          options={options}
          placeholder={
            <QueryView query={{...query, data: query.currentData}} />
          }
          selectedIds={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
