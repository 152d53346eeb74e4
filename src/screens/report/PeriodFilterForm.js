import {StyleSheet, View} from 'react-native';
import {Chip, ChipRow} from '../../components/Chips';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';
import {DateField} from '../shared/DateField';
import {RecordFilterField} from './RecordFilterField';

/** `onChange` receives the changed fields of `filter`. */
export function PeriodFilterForm({filter, presets, dateError, onChange}) {
  const {t} = useText();
  const {fromDate, toDate, clientId, propertyId} = filter;
  return (
    <>
      <ChipRow>
        {Object.entries(presets).map(([name, dates]) => (
          <Chip
            key={name}
            label={t(`report.period.preset.${name}`)}
            isSelected={dates.fromDate === fromDate && dates.toDate === toDate}
            onPress={() => onChange(dates)}
          />
        ))}
      </ChipRow>
      <View style={styles.dates}>
        <DateField
          label={t('report.period.fromDate')}
          value={fromDate}
          onChange={date => onChange({fromDate: date})}
          style={styles.date}
        />
        <DateField
          label={t('report.period.toDate')}
          value={toDate}
          error={dateError}
          onChange={date => onChange({toDate: date})}
          style={styles.date}
        />
      </View>
      <RecordFilterField
        type="client"
        label={t('report.period.client')}
        placeholder={t('report.period.allClients')}
        value={clientId}
        onChange={id => onChange({clientId: id, propertyId: null})}
      />
      <RecordFilterField
        type="property"
        where={clientId ? {clientId} : undefined}
        label={t('report.period.property')}
        placeholder={t('report.period.allProperties')}
        value={propertyId}
        onChange={id => onChange({propertyId: id})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dates: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  date: {flexGrow: 1, flexBasis: 170},
});
