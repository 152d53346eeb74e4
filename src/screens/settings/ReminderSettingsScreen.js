import BellOff from 'lucide-react-native/icons/bell-off';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {GroupedList} from '../../components/GroupedList';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {toTimestamp} from '../../domain/dates';
import {DEADLINE_TYPES} from '../../domain/deadlines';
import {useText} from '../../languages/useText';
import {
  useGetReminderOffsetsQuery,
  useListPendingRemindersQuery,
} from '../../store/remindersApi';
import {DEADLINE_ICONS} from '../../theme/deadlineIcons';
import {SPACING} from '../../theme/metrics';
import {ReminderNotice} from '../shared/ReminderNotice';
import {formatOffsets} from './formatOffsets';
import {StageSheet} from './StageSheet';

function StageRow({deadlineType, offsets}) {
  const text = useText();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={DEADLINE_ICONS[deadlineType]}
        tone={offsets.length > 0 ? 'accent' : 'neutral'}
        title={text.t(`deadlines.type.${deadlineType}`)}
        subtitle={formatOffsets(offsets, text)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <StageSheet
          deadlineType={deadlineType}
          offsets={offsets}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function ScheduledRow({notification: {timestamp, title, body}}) {
  const {formatTimestamp} = useText();
  return (
    <View accessible style={styles.scheduledRow}>
      <AppText variant="smallLabel" color="accent">
        {formatTimestamp(toTimestamp(timestamp))}
      </AppText>
      <AppText variant="label">{title}</AppText>
      <AppText variant="secondary">{body}</AppText>
    </View>
  );
}

function ReminderList({offsetsByType, notifications}) {
  const {t} = useText();
  const scheduledCount = notifications.length;
  const title = t('reminderSettings.scheduled', {scheduledCount});
  return (
    <GroupedList
      sections={[{title, items: notifications}]}
      renderRow={notification => <ScheduledRow notification={notification} />}
      header={
        <>
          <ReminderNotice />
          <SectionTitle>{t('reminderSettings.stages')}</SectionTitle>
          <RowGroup>
            {DEADLINE_TYPES.map(type => (
              <StageRow
                key={type}
                deadlineType={type}
                offsets={offsetsByType[type]}
              />
            ))}
          </RowGroup>
          <AppText variant="secondary">
            {t('reminderSettings.introduction')}
          </AppText>
        </>
      }
      footer={
        scheduledCount > 0 && (
          <AppText variant="secondary">
            {t('reminderSettings.mergeNote')}
          </AppText>
        )
      }
      empty={
        <RowGroup>
          <ListRow
            icon={BellOff}
            tone="neutral"
            title={t('reminderSettings.nothingScheduled')}
            subtitle={t('reminderSettings.nothingScheduledHint')}
          />
        </RowGroup>
      }
    />
  );
}

export function ReminderSettingsScreen() {
  const {t} = useText();
  const offsetsQuery = useGetReminderOffsetsQuery();
  const pendingQuery = useListPendingRemindersQuery();
  return (
    <Screen header={<Header title={t('reminderSettings.title')} />}>
      <QueryView query={offsetsQuery}>
        {offsetsByType => (
          <QueryView query={pendingQuery}>
            {notifications => (
              <ReminderList
                offsetsByType={offsetsByType}
                notifications={notifications}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scheduledRow: {gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md},
});
