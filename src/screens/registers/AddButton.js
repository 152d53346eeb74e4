import Plus from 'lucide-react-native/icons/plus';
import {Button} from '../../components/Button';
import {useAddRecord} from '../../hooks/useAddRecord';
import {useText} from '../../languages/useText';

/** Opens the form for a new record of `type`, or the Paywall at a free limit. */
export function AddButton({type, defaults, variant}) {
  const {t} = useText();
  const addRecord = useAddRecord();
  return (
    <Button
      variant={variant}
      icon={Plus}
      label={t(`registers.add.${type}`)}
      onPress={() => addRecord(type, defaults)}
    />
  );
}
