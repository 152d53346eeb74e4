import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {getLimits} from '../../domain/limits';
import {useText} from '../../languages/useText';
import {selectEntitlement} from '../../store/entitlementSlice';

/** Offers the import, or the Paywall when the plan cannot hold the whole file. */
export function PreviewFooter({preview, onImport, onChooseFile}) {
  const {t, joinList} = useText();
  const navigation = useNavigation();
  const limits = getLimits(useSelector(selectEntitlement));
  const {newRows, addedCounts, currentCounts} = preview;
  const getTotal = type => currentCounts[type] + addedCounts[type];
  const passedTypes = Object.keys(addedCounts).filter(
    type => addedCounts[type] > 0 && getTotal(type) > limits[type],
  );
  const formatCounts = getCount =>
    joinList(
      passedTypes.map(type =>
        t(`csvImport.counts.${type}`, {count: getCount(type)}),
      ),
    );

  if (newRows.length === 0) {
    return (
      <Button
        variant="secondary"
        label={t('csvImport.chooseAnotherFile')}
        onPress={onChooseFile}
      />
    );
  }
  if (passedTypes.length === 0) {
    return (
      <Button
        label={t('csvImport.importRows', {count: newRows.length})}
        onPress={onImport}
      />
    );
  }
  return (
    <>
      <Notice
        tone="warning"
        title={t('csvImport.overLimit')}
        message={t('csvImport.overLimitMessage', {
          totals: formatCounts(getTotal),
          limits: formatCounts(type => limits[type]),
        })}
      />
      <Button
        label={t('csvImport.seePlans')}
        onPress={() => navigation.push('Paywall', {limitType: passedTypes[0]})}
      />
    </>
  );
}
