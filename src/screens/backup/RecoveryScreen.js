import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useConfirm} from '../../components/ConfirmProvider';
import {EmptyState} from '../../components/EmptyState';
import {Screen, ScrollBody} from '../../components/Screen';
import {showErrorToast} from '../../components/Toasts';
import {useAdapters} from '../../hooks/AppContext';
import {useText} from '../../languages/useText';
import {setRecordsAside} from '../../services/backup/recoveryService';
import {useFailureText} from './useFailureText';

// With these causes the file itself is sound.
const CODES_WITHOUT_DAMAGE = ['storage_full', 'records_newer'];

function SetAsideCard({onSetAside}) {
  const {t} = useText();
  const adapters = useAdapters();
  const confirm = useConfirm();
  const formatFailure = useFailureText();

  async function confirmSetAside() {
    const isConfirmed = await confirm({
      title: t('recovery.confirmTitle'),
      message: t('recovery.confirmMessage'),
      confirmLabel: t('recovery.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setRecordsAside(adapters).then(onSetAside, error =>
        showErrorToast(formatFailure(error)),
      );
    }
  }

  return (
    <Card>
      <AppText variant="secondary">{t('recovery.setAsideHelp')}</AppText>
      <Button
        variant="outline"
        label={t('recovery.setAside')}
        onPress={confirmSetAside}
      />
    </Card>
  );
}

/** Shows in place of the app when the records cannot be opened. */
export function RecoveryScreen({error, onRetry}) {
  const {t} = useText();
  const formatFailure = useFailureText();
  const isCauseKnown = error.name === 'AppError';
  return (
    <Screen
      footer={
        <Button icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
      }>
      <ScrollBody>
        <EmptyState
          icon={DatabaseBackup}
          tone="warning"
          title={t('recovery.title')}
          message={
            isCauseKnown ? formatFailure(error) : t('recovery.unreadable')
          }
        />
        {!CODES_WITHOUT_DAMAGE.includes(error.code) && (
          <SetAsideCard onSetAside={onRetry} />
        )}
        {!isCauseKnown && (
          <AppText variant="secondary" selectable>
            {t('recovery.details', {message: error.message})}
          </AppText>
        )}
      </ScrollBody>
    </Screen>
  );
}
