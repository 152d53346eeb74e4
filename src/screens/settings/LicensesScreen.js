import {useState} from 'react';
import {packages, texts} from '../../assets/licenses.json';
import {AppText} from '../../components/AppText';
import {GroupedList} from '../../components/GroupedList';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollBody} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {useText} from '../../languages/useText';

const getPackageKey = ({name, version}) => `${name}@${version}`;

export function LicensesScreen() {
  const {t, joinDetails} = useText();
  const [openPackage, setOpenPackage] = useState(null);
  return (
    <Screen header={<Header title={t('about.licenses')} />}>
      <GroupedList
        sections={[{items: packages}]}
        header={<AppText variant="secondary">{t('about.licenseNote')}</AppText>}
        getKey={getPackageKey}
        renderRow={entry => (
          <ListRow
            title={entry.name}
            subtitle={joinDetails(entry.version, entry.license)}
            onPress={() => setOpenPackage(entry)}
          />
        )}
      />
      {openPackage && (
        <Sheet title={openPackage.name} onClose={() => setOpenPackage(null)}>
          <ScrollBody>
            <AppText variant="secondary" selectable>
              {texts[openPackage.textIndex] ||
                t('about.noLicenseText', {license: openPackage.license})}
            </AppText>
          </ScrollBody>
        </Sheet>
      )}
    </Screen>
  );
}
