import {useMemo, useState} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {PickerSheet} from '../../components/PickerSheet';
import {ScrollBody} from '../../components/Screen';
import {SelectField} from '../../components/SelectField';
import {
  IMPORT_FIELDS,
  MAX_HEADER_INDEX,
  describeColumns,
  proposeMapping,
} from '../../domain/import/columnMapping';
import {useText} from '../../languages/useText';
import {ImportFrame} from './ImportFrame';
import {shortenText} from './importTexts';

// The required field comes first.
const FIELDS = [...new Set(['propertyName', ...IMPORT_FIELDS])];

/** A field that picks one of `options`. Its hint is the chosen option's subtitle. */
function OptionField({options, value, onChange, ...fieldProps}) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.id === value);
  return (
    <>
      <SelectField
        valueText={selected?.title}
        hint={selected?.subtitle}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <PickerSheet
          title={fieldProps.label}
          options={options}
          selectedIds={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ImportMapping({flow}) {
  const {t, joinDetails} = useText();
  const {sheetRows, mapping} = flow.state;
  const {headerIndex, columns, ambiguousFields} = mapping;
  const describedColumns = useMemo(
    () => describeColumns(sheetRows, headerIndex),
    [sheetRows, headerIndex],
  );

  const headerOptions = [
    {id: -1, title: t('csvImport.noHeaderRow')},
    ...sheetRows.slice(0, MAX_HEADER_INDEX).map(({rowNumber, cells}, id) => ({
      id,
      title: t('csvImport.rowNumber', {rowNumber}),
      subtitle: shortenText(joinDetails(...cells)),
    })),
  ];
  const columnOptions = describedColumns
    .filter(({header, example}) => header || example)
    .map(({index, letters, header, example}) => ({
      id: index,
      title: joinDetails(
        t('csvImport.columnName', {letters}),
        shortenText(header),
      ),
      subtitle: example && t('csvImport.example', {text: shortenText(example)}),
    }));

  function getError(field) {
    if (columns[field] !== undefined) {
      return null;
    }
    if (ambiguousFields.includes(field)) {
      return t('errors.duplicate_column', {
        column: t(`csvImport.fields.${field}`),
      });
    }
    return field === 'propertyName'
      ? t('errors.missing_property_column')
      : null;
  }

  const setColumn = (field, index) =>
    flow.setMapping({...mapping, columns: {...columns, [field]: index}});

  const footer = (
    <Button
      label={t('csvImport.showPreview')}
      isDisabled={columns.propertyName === undefined}
      onPress={flow.confirmMapping}
    />
  );

  return (
    <ImportFrame
      flow={flow}
      title={t('csvImport.mappingTitle')}
      footer={footer}>
      <ScrollBody>
        <AppText color="textMuted">{t('csvImport.mappingIntro')}</AppText>
        <OptionField
          label={t('csvImport.headerRow')}
          options={headerOptions}
          value={headerIndex}
          onChange={index => flow.setMapping(proposeMapping(sheetRows, index))}
        />
        {FIELDS.map(field => {
          const isOptional = field !== 'propertyName';
          return (
            <OptionField
              key={field}
              label={t(`csvImport.fields.${field}`)}
              isOptional={isOptional}
              placeholder={isOptional ? t('csvImport.notImported') : undefined}
              error={getError(field)}
              options={columnOptions}
              value={columns[field]}
              onChange={index => setColumn(field, index)}
              onClear={isOptional ? () => setColumn(field) : undefined}
            />
          );
        })}
      </ScrollBody>
    </ImportFrame>
  );
}
