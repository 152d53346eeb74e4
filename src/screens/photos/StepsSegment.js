import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {ScrollBody} from '../../components/Screen';
import {STEPS} from '../../domain/enums';
import {filterByStep} from '../../domain/steps';
import {SPACING} from '../../theme/metrics';
import {FailedShotsNotice} from './FailedShotsNotice';
import {StepTile} from './StepTile';
import {useShots} from './useShots';

/** The eleven steps. A tile opens its photos, or the camera when it has none. */
export function StepsSegment({job}) {
  const navigation = useNavigation();
  const {pendingShots} = useShots(job);

  function getEmptyState(step) {
    if (filterByStep(pendingShots, step).length > 0) {
      return 'saving';
    }
    return job.status === 'completed' ? 'noPhoto' : 'missing';
  }

  function renderTile(step) {
    const photos = filterByStep(job.photos, step);
    const hasPhotos = photos.length > 0;
    return (
      <View key={step} style={styles.cell}>
        <StepTile
          step={step}
          photos={photos}
          state={hasPhotos ? 'photographed' : getEmptyState(step)}
          onPress={() =>
            navigation.navigate(hasPhotos ? 'StepPhotos' : 'Camera', {
              jobId: job.id,
              step,
            })
          }
        />
      </View>
    );
  }

  return (
    <ScrollBody style={styles.body}>
      <FailedShotsNotice job={job} />
      <View style={styles.grid}>{STEPS.map(renderTile)}</View>
    </ScrollBody>
  );
}

const CELL_PADDING = 5;

const styles = StyleSheet.create({
  body: {paddingTop: SPACING.md, paddingBottom: SPACING.lg},
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  cell: {width: '33.3%', padding: CELL_PADDING},
});
