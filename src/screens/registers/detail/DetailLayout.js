import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {GroupedList} from '../../../components/GroupedList';
import {Header} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {SectionTitle} from '../../../components/SectionTitle';
import {usePushScreen} from '../../../hooks/usePushScreen';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';
import {ParentRow} from './ParentRow';
import {RemovalActions} from './RemovalActions';
import {UnarchiveButton} from './UnarchiveButton';

function EmptySection({title, icon, message}) {
  return (
    <View style={styles.emptySection}>
      <SectionTitle>{title}</SectionTitle>
      <Card style={styles.emptyCard}>
        <IconTile icon={icon} tone="neutral" />
        <AppText variant="secondary" style={styles.emptyMessage}>
          {message}
        </AppText>
      </Card>
    </View>
  );
}

/**
 * The screen of every record. `children` are its cards, and `list` holds the
 * rows below them: `{sections, renderRow, emptyIcon, emptyMessage}`. `parent` is
 * `{type, id, name}`. `action` is docked while the record and its parents are active.
 */
export function DetailLayout({
  type,
  record,
  title = record.name,
  subtitle,
  parent,
  hasArchivedParent = false,
  action,
  list,
  children,
}) {
  const {t} = useText();
  const pushScreen = usePushScreen();
  const {id, archivedAt} = record;
  const activeAction = hasArchivedParent ? null : action;
  const header = (
    <Header title={title} subtitle={subtitle}>
      <IconButton
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => pushScreen('RecordForm', {type, id})}
      />
    </Header>
  );
  const archiveNotice = (archivedAt || hasArchivedParent) && (
    <Notice
      icon={Archive}
      title={t(archivedAt ? 'registers.archived' : 'registers.parentArchived')}
      message={t('registers.archivedNote')}
    />
  );
  return (
    <Screen
      header={header}
      footer={
        archivedAt ? <UnarchiveButton type={type} id={id} /> : activeAction
      }>
      <GroupedList
        sections={list?.sections ?? []}
        renderRow={list?.renderRow}
        header={
          <>
            {archiveNotice}
            {children}
          </>
        }
        empty={
          list && (
            <EmptySection
              title={list.sections[0].title}
              icon={list.emptyIcon}
              message={list.emptyMessage}
            />
          )
        }
        footer={
          <>
            {parent && <ParentRow {...parent} />}
            <RemovalActions type={type} record={record} name={title} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptySection: {gap: SPACING.md, marginBottom: SPACING.md},
  emptyCard: {flexDirection: 'row', alignItems: 'center'},
  emptyMessage: {flex: 1},
});
