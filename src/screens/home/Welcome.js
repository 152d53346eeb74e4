import {useNavigation} from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Droplets from 'lucide-react-native/icons/droplets';
import FileInput from 'lucide-react-native/icons/file-input';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {Illustration} from '../../components/Illustration';
import {ListRow} from '../../components/ListRow';
import {ScrollBody} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';
import {SetupChecklist} from './SetupChecklist';

/** Home before there is any deadline to show. */
export function Welcome({progress}) {
  const {t} = useText();
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <View style={styles.introduction}>
        <Illustration icon={Droplets} />
        <AppText variant="secondary" style={styles.message}>
          {t('setup.introduction')}
        </AppText>
      </View>
      <SetupChecklist progress={progress} />
      <SectionTitle>{t('setup.existingRecords')}</SectionTitle>
      <RowGroup>
        <ListRow
          icon={FileInput}
          tone="neutral"
          title={t('setup.importCsv')}
          subtitle={t('setup.importCsvHint')}
          onPress={() => navigation.navigate('CsvImport')}
        />
        <ListRow
          icon={ArchiveRestore}
          tone="neutral"
          title={t('setup.restore')}
          subtitle={t('setup.restoreHint')}
          onPress={() => navigation.navigate('Restore')}
        />
      </RowGroup>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  introduction: {alignItems: 'center', gap: SPACING.sm},
  message: {textAlign: 'center'},
});
