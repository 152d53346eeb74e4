import {useNavigation} from '@react-navigation/native';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {SegmentBar} from '../../components/ProgressBar';
import {STEPS} from '../../domain/enums';
import {listMissingSteps} from '../../domain/steps';
import {useText} from '../../languages/useText';
import {useGetCurrentJobQuery} from '../../store/jobsApi';
import {SPACING} from '../../theme/metrics';
import {Thumbnail} from '../shared/Thumbnail';

/** The open job to resume. Shows nothing when there is none. */
export function CurrentJobCard() {
  const {t} = useText();
  const navigation = useNavigation();
  const {data: job} = useGetCurrentJobQuery();
  if (!job) {
    return null;
  }
  const photographedCount = STEPS.length - listMissingSteps(job.photos).length;
  const progress = t('home.stepProgress', {
    photographedCount,
    stepCount: STEPS.length,
  });
  return (
    <Pressable
      role="button"
      aria-label={[t('home.resume'), job.property.name, progress].join(', ')}
      onPress={() => navigation.navigate('JobWorkspace', {jobId: job.id})}
      style={({pressed}) => pressed && styles.pressed}>
      <Card borderColor="accent" style={styles.card}>
        <View style={styles.summary}>
          <Thumbnail
            filePath={job.photos[job.photos.length - 1]?.filePath}
            style={styles.thumbnail}
          />
          <View style={styles.texts}>
            <AppText variant="label" numberOfLines={2}>
              {job.property.name}
            </AppText>
            <AppText variant="secondary">{progress}</AppText>
          </View>
          <Badge tone="accent" label={t('home.resume')} />
        </View>
        <SegmentBar
          segmentColors={STEPS.map((step, index) =>
            index < photographedCount ? 'accent' : 'divider',
          )}
        />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  thumbnail: {width: 48, height: 48},
  texts: {flex: 1, marginRight: -SPACING.sm},
  pressed: {opacity: 0.7},
});
