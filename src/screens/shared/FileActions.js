import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {showErrorToast, showSuccessToast} from '../../components/Toasts';
import {useAdapters} from '../../hooks/AppContext';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';

/**
 * Save and Share for a `file` (`{path, fileName, mimeType}`) under the cache
 * directory. `onDelivered('save' | 'share')` does not run after a cancel.
 */
export function FileActions({file, primaryAction = 'share', onDelivered}) {
  const {t} = useText();
  const {documents, share} = useAdapters();
  const [runningAction, setRunningAction] = useState(null);
  const {path, fileName, mimeType} = file;

  async function saveFile() {
    const isSaved = await documents.saveFile({path, fileName, mimeType});
    if (isSaved) {
      showSuccessToast(t('fileActions.saved'));
    }
    return isSaved;
  }

  const shareFile = () => share.shareFile({path, mimeType, title: fileName});

  async function deliverFile(action, sendFile) {
    setRunningAction(action);
    const isDelivered = await sendFile().catch(({message}) => {
      showErrorToast(t(`fileActions.failed.${action}`, {message}));
      return false;
    });
    setRunningAction(null);
    if (isDelivered) {
      onDelivered?.(action);
    }
  }

  const renderButton = (action, label, icon, sendFile) => (
    <Button
      variant={action === primaryAction ? 'primary' : 'secondary'}
      label={label}
      icon={icon}
      isBusy={runningAction === action}
      isDisabled={runningAction !== null && runningAction !== action}
      onPress={() => deliverFile(action, sendFile)}
      style={styles.button}
    />
  );

  return (
    <View style={styles.row}>
      {renderButton('save', t('common.save'), Download, saveFile)}
      {renderButton('share', t('common.share'), Share2, shareFile)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  button: {flex: 1},
});
