import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {Button} from '../../../components/Button';
import {usePushScreen} from '../../../hooks/usePushScreen';
import {useText} from '../../../languages/useText';

/** Opens the form of a task in `DEADLINE_TASKS`. */
export function TaskButton({type, record, task}) {
  const {t} = useText();
  const pushScreen = usePushScreen();
  return (
    <Button
      icon={RefreshCw}
      label={t(`registers.tasks.${task}`)}
      onPress={() => pushScreen('RecordForm', {type, id: record.id, task})}
    />
  );
}
