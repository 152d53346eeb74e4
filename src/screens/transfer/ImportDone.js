import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/Screen';
import {useText} from '../../languages/useText';
import {ImportFrame} from './ImportFrame';
import {RecordCounts} from './RecordCounts';

export function ImportDone({flow}) {
  const {t} = useText();
  const navigation = useNavigation();
  const {addedCounts, preview} = flow.state;
  const footer = (
    <Button
      label={t('csvImport.showDeadlines')}
      onPress={() => navigation.popTo('Tabs', {screen: 'Home'})}
    />
  );
  return (
    <ImportFrame flow={flow} title={t('csvImport.title')} footer={footer}>
      <ScrollBody>
        <EmptyState
          icon={Check}
          title={t('csvImport.done')}
          message={t('csvImport.doneMessage')}
        />
        <RecordCounts title={t('csvImport.added')} counts={addedCounts} />
        {preview.invalidRowCount > 0 && (
          <Notice
            tone="warning"
            title={t('csvImport.skippedRows', {count: preview.invalidRowCount})}
            message={t('csvImport.skippedRowsHint')}
          />
        )}
      </ScrollBody>
    </ImportFrame>
  );
}
