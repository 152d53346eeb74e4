import {useText} from '../../../languages/useText';
import {useGetRecordQuery} from '../../../store/registersApi';
import {RecordField} from '../../shared/RecordPicker';

/** Picks a disinfectant and names its lot, because the lots of one product share a name. */
export function DisinfectantField(fieldProps) {
  const {t, formatDate, joinDetails} = useText();
  const id = fieldProps.value;
  const {currentData: chemical} = useGetRecordQuery(
    {type: 'chemical', id},
    {skip: !id},
  );
  const hint =
    chemical &&
    joinDetails(
      chemical.lot && t('common.lot', {lot: chemical.lot}),
      t('common.expires', {date: formatDate(chemical.expiresOn)}),
    );
  return (
    <RecordField
      type="chemical"
      where={{kind: 'disinfectant'}}
      isOptional
      hint={hint}
      {...fieldProps}
    />
  );
}
