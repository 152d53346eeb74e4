import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {CSV_MIME_TYPE} from '../../domain/csv';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';
import {FileActions} from '../shared/FileActions';

/** The footer that offers a written file. It closes once the file is saved or shared. */
export function ReadyFile({file, onClose}) {
  const {t} = useText();
  return (
    <>
      <View style={styles.row} aria-live="polite">
        <IconTile
          icon={file.mimeType === CSV_MIME_TYPE ? FileSpreadsheet : FileArchive}
        />
        <View style={styles.texts}>
          <AppText variant="label">{file.fileName}</AppText>
          <AppText variant="secondary">{t('csvExport.ready')}</AppText>
        </View>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      <FileActions file={file} onDelivered={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginRight: -SPACING.md,
  },
  texts: {flex: 1},
});
