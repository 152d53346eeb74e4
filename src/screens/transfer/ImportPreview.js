import Columns3 from 'lucide-react-native/icons/columns-3';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {Chip, ChipRow} from '../../components/Chips';
import {ChoiceGroup} from '../../components/ChoiceButton';
import {Field} from '../../components/Field';
import {GroupedList} from '../../components/GroupedList';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {TANK_KINDS} from '../../domain/enums';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';
import {ImportFrame} from './ImportFrame';
import {shortenText} from './importTexts';
import {PreviewFooter} from './PreviewFooter';
import {ProblemRow, RecordRow} from './PreviewRows';
import {RecordCounts} from './RecordCounts';

// Problems come first, so that nobody imports without having seen them.
const GROUP_PRIORITY = ['invalid', 'new', 'existing'];

function ColumnsRow({ignoredColumns, onPress}) {
  const {t, joinList} = useText();
  const names = ignoredColumns.map(
    ({header, letters}) => header || t('csvImport.columnName', {letters}),
  );
  return (
    <RowGroup>
      <ListRow
        icon={Columns3}
        tone="neutral"
        title={t('csvImport.columns')}
        subtitle={
          names.length > 0
            ? t('csvImport.ignoredColumns', {
                columns: shortenText(joinList(names)),
              })
            : t('csvImport.allColumnsRead')
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}

function DefaultKindField({count, ...choiceProps}) {
  const {t} = useText();
  const label = t('csvImport.defaultKind', {count});
  const options = TANK_KINDS.map(value => ({
    value,
    label: t(`terms.tankKind.${value}`),
  }));
  return (
    <Field label={label} error={!choiceProps.value && t('errors.required')}>
      <ChoiceGroup label={label} options={options} {...choiceProps} />
    </Field>
  );
}

export function ImportPreview({flow}) {
  const {t} = useText();
  const {preview} = flow.state;
  const {newRows, existingRows, errors, invalidRowCount, missingKindCount} =
    preview;
  const rowCounts = {
    new: newRows.length,
    existing: existingRows.length,
    invalid: invalidRowCount,
  };
  const [group, setGroup] = useState(
    GROUP_PRIORITY.find(each => rowCounts[each] > 0) ?? 'new',
  );
  const [defaultKind, setDefaultKind] = useState(null);
  const sections = useMemo(() => {
    const items = {new: newRows, existing: existingRows, invalid: errors}[
      group
    ];
    return [{items: items.map((item, id) => ({id, item}))}];
  }, [group, newRows, existingRows, errors]);

  const header = (
    <>
      <RecordCounts
        title={t('csvImport.willAdd')}
        counts={preview.addedCounts}
      />
      <ColumnsRow
        ignoredColumns={preview.ignoredColumns}
        onPress={flow.editMapping}
      />
      {missingKindCount > 0 && (
        <DefaultKindField
          count={missingKindCount}
          value={defaultKind}
          onChange={setDefaultKind}
        />
      )}
      {invalidRowCount > 0 && (
        <Notice
          tone="warning"
          title={t('csvImport.skippedRows', {count: invalidRowCount})}
          message={t('csvImport.skippedRowsHint')}
        />
      )}
      <ChipRow>
        {Object.entries(rowCounts).map(([name, count]) => (
          <Chip
            key={name}
            label={`${t(`csvImport.groups.${name}`)} ${count}`}
            isSelected={name === group}
            onPress={() => setGroup(name)}
          />
        ))}
      </ChipRow>
    </>
  );

  const footer = (
    <PreviewFooter
      preview={preview}
      isKindNeeded={missingKindCount > 0 && !defaultKind}
      onImport={() => flow.importRows(defaultKind)}
      onChooseFile={flow.chooseFile}
    />
  );

  return (
    <ImportFrame
      flow={flow}
      title={t('csvImport.previewTitle')}
      footer={footer}>
      <GroupedList
        sections={sections}
        header={header}
        renderRow={({item}) =>
          group === 'invalid' ? (
            <ProblemRow problem={item} />
          ) : (
            <RecordRow row={item} isNew={group === 'new'} />
          )
        }
        empty={
          <AppText color="textMuted" style={styles.empty}>
            {t(`csvImport.emptyGroups.${group}`)}
          </AppText>
        }
      />
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  empty: {padding: SPACING.xl, textAlign: 'center'},
});
