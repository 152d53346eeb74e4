import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import {Button} from '../../../components/Button';
import {useLimitGuard} from '../../../hooks/useLimitGuard';
import {useText} from '../../../languages/useText';
import {useSetArchivedMutation} from '../../../store/registersApi';

export function UnarchiveButton({type, id}) {
  const {t} = useText();
  const ensureRoom = useLimitGuard();
  const [setArchived, {isLoading}] = useSetArchivedMutation();

  async function unarchiveRecord() {
    // An archived property already counts toward its limit.
    if (type === 'property' || (await ensureRoom(type))) {
      setArchived({type, id, isArchived: false});
    }
  }

  return (
    <Button
      icon={ArchiveRestore}
      label={t('registers.unarchive')}
      isBusy={isLoading}
      onPress={unarchiveRecord}
    />
  );
}
