import {Notice} from '../../components/Notice';
import {useText} from '../../languages/useText';

export function MissingImagesNotice({count}) {
  const {t} = useText();
  return (
    count > 0 && (
      <Notice
        tone="warning"
        message={t('report.preview.missingImages', {count})}
      />
    )
  );
}
