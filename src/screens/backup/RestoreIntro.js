import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {useText} from '../../languages/useText';

export function RestoreIntro() {
  const {t} = useText();
  return (
    <>
      <EmptyState
        icon={ArchiveRestore}
        title={t('restore.introTitle')}
        message={t('restore.introMessage')}
      />
      <RowGroup>
        <ListRow
          icon={FolderOpen}
          title={t('restore.steps.choose')}
          subtitle={t('restore.steps.chooseDetail')}
        />
        <ListRow
          icon={Scale}
          title={t('restore.steps.compare')}
          subtitle={t('restore.steps.compareDetail')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('restore.steps.replace')}
          subtitle={t('restore.steps.replaceDetail')}
        />
      </RowGroup>
    </>
  );
}
