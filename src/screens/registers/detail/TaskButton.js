import {useNavigation} from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {Button} from '../../../components/Button';
import {useText} from '../../../languages/useText';

/** Opens the form of a task in `DEADLINE_TASKS`. */
export function TaskButton({type, record, task}) {
  const {t} = useText();
  const navigation = useNavigation();
  return (
    <Button
      icon={RefreshCw}
      label={t(`registers.tasks.${task}`)}
      onPress={() => navigation.push('RecordForm', {type, id: record.id, task})}
    />
  );
}
