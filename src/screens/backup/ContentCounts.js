import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ImageIcon from 'lucide-react-native/icons/image';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/IconTile';
import {COUNT_NAMES} from '../../domain/backupFormat';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';
import {RECORD_ICONS} from '../../theme/recordIcons';

const COUNT_ICONS = {
  jobs: ClipboardList,
  photos: ImageIcon,
  clients: RECORD_ICONS.client,
  properties: RECORD_ICONS.property,
  tanks: RECORD_ICONS.tank,
  workers: RECORD_ICONS.worker,
  equipment: RECORD_ICONS.equipment,
  chemicals: RECORD_ICONS.chemical,
};

export function ContentCounts({counts}) {
  const {t, language} = useText();
  return (
    <View style={styles.grid}>
      {COUNT_NAMES.map(name => (
        <View key={name} accessible style={styles.cell}>
          <IconTile icon={COUNT_ICONS[name]} />
          <View style={styles.texts}>
            <AppText variant="button">
              {counts[name].toLocaleString(language)}
            </AppText>
            <AppText variant="secondary">{t(`backup.counts.${name}`)}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm},
  cell: {flexDirection: 'row', alignItems: 'center', gap: 10, width: '50%'},
  texts: {flex: 1},
});
