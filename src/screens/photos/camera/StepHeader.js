import {StyleSheet, View} from 'react-native';
import {SegmentBar} from '../../../components/ProgressBar';
import {STEPS} from '../../../domain/enums';
import {getStepNumber, listMissingSteps} from '../../../domain/steps';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';
import {useShots} from '../useShots';
import {CameraHeader} from './CameraHeader';

/** The step being shot, above a bar of the job's eleven steps. */
export function StepHeader({job, step, camera, onTitlePress}) {
  const {t} = useText();
  const missingSteps = listMissingSteps(useShots(job).photos);

  function getSegmentColor(segmentStep) {
    if (segmentStep === step) {
      return 'text';
    }
    return missingSteps.includes(segmentStep) ? 'divider' : 'accent';
  }

  return (
    <View>
      <CameraHeader
        camera={camera}
        overline={t('photos.camera.progress', {
          number: getStepNumber(step),
          stepCount: STEPS.length,
        })}
        title={t(`terms.step.${step}`)}
        onTitlePress={onTitlePress}
      />
      <View style={styles.progress}>
        <SegmentBar segmentColors={STEPS.map(getSegmentColor)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs},
});
