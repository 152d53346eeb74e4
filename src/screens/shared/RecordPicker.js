import {useMemo, useState} from 'react';
import {PickerSheet} from '../../components/PickerSheet';
import {QueryView} from '../../components/QueryView';
import {SelectField} from '../../components/SelectField';
import {useAddRecord} from '../../hooks/useAddRecord';
import {useText} from '../../languages/useText';
import {
  useListPropertiesQuery,
  useListRecordsQuery,
} from '../../store/registersApi';

const SUBTITLE_GETTERS = {
  client: client => client.contact,
  property: property => property.clientName,
  worker: (worker, {t}) => t(`terms.role.${worker.role}`),
  chemical: (chemical, {t, formatDate, joinDetails}) =>
    joinDetails(
      chemical.lot && t('common.lot', {lot: chemical.lot}),
      t('common.expires', {date: formatDate(chemical.expiresOn)}),
    ),
};

function matchesFields(record, fields = {}) {
  return Object.entries(fields).every(
    ([name, value]) => record[name] === value,
  );
}

/** Properties come with their client, because property names repeat. */
function useCandidatesQuery(type, where, skip) {
  const isProperty = type === 'property';
  const records = useListRecordsQuery(
    {type, where},
    {skip: skip || isProperty},
  );
  const properties = useListPropertiesQuery(where, {skip: skip || !isProperty});
  return isProperty ? properties : records;
}

/**
 * Picks unarchived clients, properties, workers or chemicals whose fields equal
 * `where`. A record added from its "Add new" row starts with `where` and
 * `defaults`. It is selected if it still matches `where` when saved, so the
 * picker stays mounted while it is closed.
 */
export function RecordPicker({
  type,
  where,
  defaults,
  excludedIds,
  isOpen,
  ...sheetProps
}) {
  const text = useText();
  const {onSelect, onClose} = sheetProps;
  const query = useCandidatesQuery(type, where, !isOpen);
  const addRecord = useAddRecord((id, fields) => {
    if (matchesFields(fields, where)) {
      onSelect(id);
    }
  });
  const options = useMemo(
    () =>
      query.data
        ?.filter(
          record =>
            !record.archivedAt &&
            !record.hasArchivedParent &&
            !excludedIds?.includes(record.id),
        )
        .map(record => ({
          id: record.id,
          title: record.name,
          subtitle: SUBTITLE_GETTERS[type](record, text),
          searchKey: record.searchKey,
        })),
    [query.data, excludedIds, type, text],
  );

  function openRecordForm() {
    onClose();
    addRecord(type, {...where, ...defaults});
  }

  return (
    isOpen && (
      <PickerSheet
        isSearchable
        options={options}
        placeholder={<QueryView query={query} />}
        addAction={{
          label: text.t(`common.addNew.${type}`),
          onPress: openRecordForm,
        }}
        {...sheetProps}
      />
    )
  );
}

/** A form field whose `value` is a record id, or an array of ids with `isMultiple`. */
export function RecordField({
  type,
  where,
  defaults,
  excludedIds,
  isMultiple = false,
  value,
  onChange,
  ...fieldProps
}) {
  const {joinList} = useText();
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds = isMultiple ? value : [value];
  // A firm can have thousands of properties, so a single value is read alone.
  const {currentData: records = []} = useListRecordsQuery(
    {type, where: isMultiple ? where : {...where, id: value}},
    {skip: !value},
  );
  const toggleId = id =>
    onChange(
      value.includes(id) ? value.filter(each => each !== id) : [...value, id],
    );
  const names = records
    .filter(({id}) => selectedIds.includes(id) && !excludedIds?.includes(id))
    .map(record => record.name);
  return (
    <>
      <SelectField
        valueText={joinList(names)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <RecordPicker
        type={type}
        where={where}
        defaults={defaults}
        excludedIds={excludedIds}
        title={fieldProps.label}
        isOpen={isOpen}
        isMultiple={isMultiple}
        selectedIds={selectedIds}
        onSelect={isMultiple ? toggleId : onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
