import Copy from 'lucide-react-native/icons/copy';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {useText} from '../../../languages/useText';
import {describeChlorine, listWaterFacts} from './waterText';

/** Shows the reading that another job of the visit has for this point, and copies it on request. */
export function ReuseOffer({source, isDisabled, onReuse}) {
  const text = useText();
  const {t, formatJobTank, joinDetails} = text;
  const facts = listWaterFacts(source, text)
    .filter(({value}) => value !== null)
    .map(({label, value}) => `${label} ${value}`);
  return (
    <Notice
      icon={Copy}
      title={t('jobs.water.reuseTitle', {
        tank: formatJobTank(source),
      })}
      message={joinDetails(describeChlorine(source, text), ...facts)}>
      <Button
        variant="secondary"
        label={t('jobs.water.reuse')}
        isDisabled={isDisabled}
        onPress={onReuse}
      />
    </Notice>
  );
}
