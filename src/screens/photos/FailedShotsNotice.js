import {StyleSheet, View} from 'react-native';
import X from 'lucide-react-native/icons/x';
import {useDispatch} from 'react-redux';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {useText} from '../../languages/useText';
import {dismissFailedShots} from '../../store/shotsSlice';
import {TARGET_SIZE} from '../../theme/metrics';
import {useShots} from './useShots';

/** Names the steps whose photo was not saved. It stays after the error toast has gone. */
export function FailedShotsNotice({job, style}) {
  const {t, joinList} = useText();
  const dispatch = useDispatch();
  const {failedShots} = useShots(job);
  if (failedShots.length === 0) {
    return null;
  }
  const stepNames = new Set(
    failedShots.map(({step}) => t(`terms.step.${step}`)),
  );
  return (
    <View style={style}>
      <Notice
        tone="danger"
        title={t('photos.notSaved', {steps: joinList([...stepNames])})}
        message={t('photos.notSavedMessage')}
        style={styles.notice}
      />
      <IconButton
        icon={X}
        color="danger"
        label={t('photos.dismiss')}
        onPress={() => dispatch(dismissFailedShots(job.id))}
        style={styles.dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {paddingRight: TARGET_SIZE},
  dismiss: {position: 'absolute', top: 0, right: 0},
});
