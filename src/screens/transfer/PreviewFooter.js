import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {findExceededTypes, getLimits} from '../../domain/limits';
import {usePushScreen} from '../../hooks/usePushScreen';
import {useText} from '../../languages/useText';
import {selectEntitlement} from '../../store/entitlementSlice';

/** Offers the import, or the Paywall when the plan cannot hold the whole file. */
export function PreviewFooter({preview, isKindNeeded, onImport, onChooseFile}) {
  const {t, joinList} = useText();
  const pushScreen = usePushScreen();
  const limits = getLimits(useSelector(selectEntitlement));
  const {newRows, addedCounts, currentCounts} = preview;
  const totalCounts = Object.fromEntries(
    Object.entries(addedCounts).map(([type, count]) => [
      type,
      currentCounts[type] + count,
    ]),
  );
  const exceededTypes = findExceededTypes(limits, currentCounts, totalCounts);
  const formatCounts = counts =>
    joinList(
      exceededTypes.map(type =>
        t(`csvImport.counts.${type}`, {count: counts[type]}),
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
  if (exceededTypes.length === 0) {
    return (
      <Button
        label={t('csvImport.importRows', {count: newRows.length})}
        isDisabled={isKindNeeded}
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
          totals: formatCounts(totalCounts),
          limits: formatCounts(limits),
        })}
      />
      <Button
        label={t('csvImport.seePlans')}
        onPress={() => pushScreen('Paywall', {limitType: exceededTypes[0]})}
      />
    </>
  );
}
