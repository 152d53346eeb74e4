import {useNavigation} from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Store from 'lucide-react-native/icons/store';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import {version} from '../../../package.json';
import {RowGroup} from '../../components/Card';
import {TabHeader} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollBody} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useText} from '../../languages/useText';
import {BackupSettingsRow} from '../backup/BackupSettingsRow';
import {SubscriptionSettingsRow} from '../subscription/SubscriptionSettingsRow';
import {PreferenceRow} from './PreferenceRow';

function RouteRow({route, ...rowProps}) {
  const navigation = useNavigation();
  return <ListRow {...rowProps} onPress={() => navigation.navigate(route)} />;
}

export function SettingsScreen() {
  const {t} = useText();
  return (
    <Screen isTab header={<TabHeader title={t('tabs.Settings')} />}>
      <ScrollBody>
        <RowGroup>
          <RouteRow
            route="FirmProfile"
            icon={Store}
            title={t('settings.firmProfile')}
            subtitle={t('settings.firmProfileHint')}
          />
          <RouteRow
            route="ReminderSettings"
            icon={Bell}
            title={t('reminderSettings.title')}
            subtitle={t('reminderSettings.hint')}
          />
          <SubscriptionSettingsRow />
        </RowGroup>

        <SectionTitle>{t('settings.section.data')}</SectionTitle>
        <RowGroup>
          <BackupSettingsRow />
          <RouteRow
            route="Restore"
            icon={ArchiveRestore}
            title={t('settings.restore')}
            subtitle={t('settings.restoreHint')}
          />
          <RouteRow
            route="CsvImport"
            icon={FileInput}
            title={t('settings.csvImport')}
            subtitle={t('settings.csvImportHint')}
          />
          <RouteRow
            route="CsvExport"
            icon={FileSpreadsheet}
            title={t('settings.csvExport')}
            subtitle={t('settings.csvExportHint')}
          />
          <RouteRow
            route="PeriodExport"
            icon={Files}
            title={t('settings.periodExport')}
            subtitle={t('settings.periodExportHint')}
          />
        </RowGroup>

        <SectionTitle>{t('settings.section.display')}</SectionTitle>
        <RowGroup>
          <PreferenceRow name="language" icon={Languages} />
          <PreferenceRow name="reportLanguage" icon={FileText} />
          <PreferenceRow name="theme" icon={SunMoon} />
        </RowGroup>

        <RowGroup>
          <RouteRow
            route="About"
            icon={Info}
            title={t('about.title')}
            subtitle={t('about.version', {version})}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
