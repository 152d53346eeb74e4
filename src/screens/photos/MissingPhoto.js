import ImageOff from 'lucide-react-native/icons/image-off';
import {EmptyState} from '../../components/EmptyState';
import {useText} from '../../languages/useText';

export function MissingPhoto() {
  const {t} = useText();
  return (
    <EmptyState
      icon={ImageOff}
      tone="warning"
      title={t('common.photoMissing')}
      message={t('photos.viewer.missingMessage')}
    />
  );
}
