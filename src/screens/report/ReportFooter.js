import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';
import {FileActions} from '../shared/FileActions';
import {MissingImagesNotice} from './MissingImagesNotice';

export function ReportFooter({result, onRegenerate}) {
  const {t, formatByteCount, joinDetails} = useText();
  const {file, pageCount, byteSize, missingImageCount} = result;
  return (
    <>
      <MissingImagesNotice count={missingImageCount} />
      <View style={styles.details}>
        <AppText variant="secondary" style={styles.summary}>
          {joinDetails(
            t('report.preview.pageCount', {count: pageCount}),
            formatByteCount(byteSize),
          )}
        </AppText>
        <Button
          variant="text"
          icon={RefreshCw}
          label={t('report.preview.regenerate')}
          onPress={onRegenerate}
          style={styles.regenerate}
        />
      </View>
      <FileActions file={file} />
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.sm,
  },
  summary: {flex: 1},
  regenerate: {paddingHorizontal: SPACING.xs},
});
