import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Save from 'lucide-react-native/icons/save';
import Table from 'lucide-react-native/icons/table';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ScrollBody} from '../../components/Screen';
import {showErrorToast} from '../../components/Toasts';
import {MAX_FILE_MEGABYTES, MAX_ROW_COUNT} from '../../domain/import/readSheet';
import {useTask} from '../../hooks/useTask';
import {useText} from '../../languages/useText';
import {useColors} from '../../theme/ThemeContext';
import {ImportFrame} from './ImportFrame';
import {ReadyFile} from './ReadyFile';
import {SheetExample} from './SheetExample';

const STEP_ICONS = {arrange: Table, save: Save, choose: FileUp};
const FILE_LIMITS = {megabytes: MAX_FILE_MEGABYTES, maxRowCount: MAX_ROW_COUNT};

export function ImportIntro({flow}) {
  const {t, language, formatError} = useText();
  const colors = useColors();
  const template = useTask();

  async function createTemplate() {
    flow.task.resetTask();
    const {error} = await template.runTask(({csvExport}) =>
      csvExport.exportImportTemplate(language),
    );
    if (error) {
      showErrorToast(formatError(error));
    }
  }

  const footer = template.result ? (
    <ReadyFile file={template.result} onClose={template.resetTask} />
  ) : (
    <Button
      icon={FileUp}
      label={t('csvImport.chooseFile')}
      onPress={flow.chooseFile}
    />
  );

  return (
    <ImportFrame flow={flow} title={t('csvImport.title')} footer={footer}>
      <ScrollBody>
        <AppText role="heading" variant="heading">
          {t('csvImport.headline')}
        </AppText>
        <AppText color="textMuted">{t('csvImport.intro')}</AppText>
        <SheetExample />
        <RowGroup>
          {Object.entries(STEP_ICONS).map(([step, icon]) => (
            <ListRow
              key={step}
              icon={icon}
              tone="neutral"
              title={t(`csvImport.steps.${step}.title`)}
              subtitle={t(`csvImport.steps.${step}.message`, FILE_LIMITS)}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={FileSpreadsheet}
            title={t('csvImport.template')}
            subtitle={t('csvImport.templateHint')}
            trailing={<Download size={20} color={colors.textMuted} />}
            onPress={createTemplate}
          />
        </RowGroup>
      </ScrollBody>
    </ImportFrame>
  );
}
