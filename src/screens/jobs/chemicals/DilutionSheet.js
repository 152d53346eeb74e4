import {useState} from 'react';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ScrollBody} from '../../../components/Screen';
import {Sheet} from '../../../components/Sheet';
import {calculateStockMl} from '../../../domain/disinfection';
import {DILUTION_SCHEMA} from '../../../domain/jobSchemas';
import {useText} from '../../../languages/useText';
import {Reading} from '../workspace/Reading';
import {ValueField} from '../workspace/ValueField';

const FIELDS = {
  targetMgL: {unit: 'mg/L', presets: [50, 100, 150]},
  volumeL: {unit: 'L', presets: [10, 20, 100]},
  stockPct: {unit: '%', presets: [6, 10, 12]},
};

export function DilutionSheet({onClose}) {
  const {t} = useText();
  const [values, setValues] = useState({
    targetMgL: null,
    volumeL: null,
    stockPct: null,
  });
  const [invalidTexts, setInvalidTexts] = useState({});
  const isComplete = Object.values(values).every(value => value !== null);

  function setField(field, value, invalidText) {
    setValues(current => ({...current, [field]: value}));
    setInvalidTexts(current => ({...current, [field]: invalidText}));
  }

  const result = (
    <Card borderColor={isComplete ? 'accent' : 'divider'}>
      <Reading
        label={t('jobs.dilution.result')}
        value={
          isComplete ? Math.round(calculateStockMl(values) * 10) / 10 : null
        }
        unit="mL"
      />
    </Card>
  );

  return (
    <Sheet title={t('jobs.dilution.title')} footer={result} onClose={onClose}>
      <ScrollBody>
        {Object.entries(FIELDS).map(([field, fieldProps]) => (
          <ValueField
            key={field}
            label={t(`jobs.dilution.${field}`)}
            caption={t('jobs.value.withUnit', {
              label: t(`jobs.dilution.${field}`),
              unit: fieldProps.unit,
            })}
            schema={DILUTION_SCHEMA.entries[field]}
            value={values[field]}
            invalidText={invalidTexts[field]}
            onChange={value => setField(field, value)}
            onInvalidText={text => setField(field, null, text)}
            {...fieldProps}
          />
        ))}
        <AppText variant="secondary">{t('jobs.dilution.formula')}</AppText>
      </ScrollBody>
    </Sheet>
  );
}
