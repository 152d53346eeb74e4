import {useMemo, useState} from 'react';
import {PickerSheet} from '../../../components/PickerSheet';
import {QueryView} from '../../../components/QueryView';
import {SelectField} from '../../../components/SelectField';
import {useAddRecord} from '../../../hooks/useAddRecord';
import {useText} from '../../../languages/useText';
import {useListPropertiesQuery} from '../../../store/registersApi';

/** Picks an active property. Each option names its client, as property names repeat. */
export function PropertyField({value, onChange, ...fieldProps}) {
  const {t} = useText();
  const [isOpen, setIsOpen] = useState(false);
  const query = useListPropertiesQuery();
  const addRecord = useAddRecord(onChange);
  const options = useMemo(
    () =>
      query.data
        ?.filter(
          property => !property.archivedAt && !property.hasArchivedParent,
        )
        .map(({id, name, clientName, searchKey}) => ({
          id,
          title: name,
          subtitle: clientName,
          searchKey,
        })),
    [query.data],
  );

  function openPropertyForm() {
    setIsOpen(false);
    addRecord('property');
  }

  return (
    <>
      <SelectField
        valueText={query.data?.find(property => property.id === value)?.name}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <PickerSheet
          isSearchable
          title={fieldProps.label}
          options={options}
          placeholder={<QueryView query={query} />}
          selectedIds={[value]}
          addAction={{
            label: t('common.addNew.property'),
            onPress: openPropertyForm,
          }}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
