import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ChoiceButton} from '../../../components/ChoiceButton';
import {SENSORY_RESULTS} from '../../../domain/enums';
import {WATER_READING_SCHEMA} from '../../../domain/jobSchemas';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useText} from '../../../languages/useText';
import {SPACING, TARGET_SIZE} from '../../../theme/metrics';
import {bindJobField} from '../workspace/bindJobField';
import {ValueField} from '../workspace/ValueField';

const CHLORINE_PRESETS = {
  free: [0.1, 0.2, 0.3, 0.4, 0.5],
  combined: [0.4, 0.5, 1, 1.5, 2],
};
const APPEARANCE_PRESETS = {colour: [0, 1], turbidity: [0, 0.1]};

function SensoryField({field, value, onChange}) {
  const {t} = useText();
  const {fontScale} = useWindowDimensions();
  const label = t(`terms.waterField.${field}`);
  return (
    <View role="radiogroup" aria-label={label} style={styles.sensoryField}>
      <AppText
        variant="secondary"
        style={fontScale > 1 ? styles.stackedLabel : styles.sensoryLabel}>
        {label}
      </AppText>
      {SENSORY_RESULTS.map(result => (
        <ChoiceButton
          key={result}
          label={t(`terms.sensoryResult.${result}`)}
          accessibilityLabel={`${label} ${t(`terms.sensoryResult.${result}`)}`}
          tone={result === 'abnormal' ? 'danger' : 'accent'}
          isSelected={result === value}
          onPress={() => onChange(result === value ? null : result)}
          style={styles.sensoryButton}
        />
      ))}
    </View>
  );
}

export function PointFields({job, reading, saveChanges}) {
  const {t} = useText();
  const entries = useJobEntries(job.id);
  const {point, chlorineType} = reading;
  const binding = {
    job,
    entries,
    owner: point,
    record: reading,
    schema: WATER_READING_SCHEMA,
    saveChanges,
  };
  const otherType = chlorineType === 'free' ? 'combined' : 'free';
  const chlorineLabel = chlorineType
    ? t(`terms.chlorineType.${chlorineType}`)
    : t('terms.waterField.chlorineMgL');

  return (
    <>
      <ValueField
        label={chlorineLabel}
        caption={t('jobs.value.withUnit', {label: chlorineLabel, unit: 'mg/L'})}
        unit="mg/L"
        presets={CHLORINE_PRESETS[chlorineType ?? 'free']}
        action={
          <Button
            variant="text"
            label={t(`jobs.water.useType.${otherType}`)}
            onPress={() => saveChanges({chlorineType: otherType})}
            style={styles.typeSwitch}
          />
        }
        {...bindJobField(binding, 'chlorineMgL')}
      />
      <View style={styles.columns}>
        {Object.entries(APPEARANCE_PRESETS).map(([field, presets]) => (
          <ValueField
            key={field}
            label={t(`terms.waterField.${field}`)}
            presets={presets}
            style={styles.column}
            {...bindJobField(binding, field)}
          />
        ))}
      </View>
      <View style={styles.sensoryFields}>
        {['odour', 'taste'].map(field => (
          <SensoryField
            key={field}
            field={field}
            value={reading[field]}
            onChange={value => saveChanges({[field]: value})}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The target reaches into the gaps around its caption, and stops above the value buttons.
  typeSwitch: {
    marginTop: -22,
    marginBottom: -6,
    paddingTop: 18,
    paddingHorizontal: 0,
  },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.md,
  },
  column: {flexGrow: 1, flexBasis: 3 * TARGET_SIZE + 2 * SPACING.sm},
  sensoryFields: {gap: SPACING.sm},
  sensoryField: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  sensoryLabel: {minWidth: 52},
  // Larger text needs the whole row for the buttons.
  stackedLabel: {width: '100%'},
  sensoryButton: {flex: 1},
});
