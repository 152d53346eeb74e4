import {TabHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useText} from '../../languages/useText';

export function RegistersScreen() {
  const {t} = useText();
  return <Screen isTab header={<TabHeader title={t('tabs.Registers')} />} />;
}
