import {Notice} from '../../components/Notice';
import {useText} from '../../languages/useText';

/** The photos that a manifest lists as missing or damaged, if any. */
export function PhotoProblems({manifest: {missingPhotos, damagedPhotos}}) {
  const {t} = useText();
  const titles = [
    missingPhotos.length > 0 &&
      t('backup.missingPhotos', {count: missingPhotos.length}),
    damagedPhotos.length > 0 &&
      t('backup.damagedPhotos', {count: damagedPhotos.length}),
  ].filter(Boolean);
  if (titles.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={titles.join('\n')}
      message={t('backup.photoProblems')}
    />
  );
}
