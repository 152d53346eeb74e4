import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Store from 'lucide-react-native/icons/store';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SegmentBar} from '../../components/ProgressBar';
import {useAddRecord} from '../../hooks/useAddRecord';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';
import {RECORD_ICONS} from '../../theme/recordIcons';

function useSetupSteps({hasFirm, hasTank, hasJob}) {
  const navigation = useNavigation();
  const addRecord = useAddRecord();
  return [
    {
      id: 'firm',
      icon: Store,
      isDone: hasFirm,
      onPress: () => navigation.navigate('FirmProfile'),
    },
    {
      id: 'tank',
      icon: RECORD_ICONS.tank,
      isDone: hasTank,
      onPress: () => addRecord('tank'),
    },
    {
      id: 'job',
      icon: ClipboardList,
      isDone: hasJob,
      onPress: () => navigation.navigate('NewJob', {}),
    },
  ];
}

function StepRow({id, icon, isDone, onPress}) {
  const {t} = useText();
  const title = t(`setup.step.${id}`);
  if (isDone) {
    return (
      <ListRow
        icon={Check}
        title={title}
        titleColor="textMuted"
        badge={{label: t('setup.done'), tone: 'accent'}}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={t(`setup.hint.${id}`)}
      onPress={onPress}
    />
  );
}

/** `isCompact` leaves out the finished steps, to keep the deadlines in view. */
export function SetupChecklist({progress, isCompact = false}) {
  const {t} = useText();
  const steps = useSetupSteps(progress);
  const openSteps = steps.filter(step => !step.isDone);
  const doneCount = steps.length - openSteps.length;
  return (
    <RowGroup>
      <View style={styles.summary}>
        <View style={styles.titles}>
          <AppText role="heading" variant="label" style={styles.title}>
            {t('setup.title')}
          </AppText>
          <AppText variant="secondary">
            {t('setup.progress', {doneCount, stepCount: steps.length})}
          </AppText>
        </View>
        <SegmentBar
          segmentColors={steps.map((step, index) =>
            index < doneCount ? 'accent' : 'divider',
          )}
        />
      </View>
      {(isCompact ? openSteps : steps).map(step => (
        <StepRow key={step.id} {...step} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  titles: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  title: {flex: 1},
});
