import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useText} from '../../languages/useText';

const DOCUMENT_ICONS = {terms: FileText, privacy: ShieldCheck};

export function LegalLinks() {
  const {t} = useText();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {Object.entries(DOCUMENT_ICONS).map(([document, icon]) => (
        <ListRow
          key={document}
          icon={icon}
          tone="neutral"
          title={t(`legal.${document}.title`)}
          onPress={() => navigation.navigate('Legal', {document})}
        />
      ))}
    </RowGroup>
  );
}
