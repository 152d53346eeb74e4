import FileUp from 'lucide-react-native/icons/file-up';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {TaskProgress} from '../../components/TaskProgress';
import {useText} from '../../languages/useText';
import {TaskBody} from '../shared/TaskBody';

/** The screen of an import step. Running work and its failure show in the footer. */
export function ImportFrame({flow, title, footer, children}) {
  const {t, formatError} = useText();
  const {state, task, activity} = flow;
  const isRunning = task.status === 'running';
  const dockedContent = isRunning ? (
    <TaskProgress
      title={t(`csvImport.activities.${activity}`)}
      message={t('csvImport.nothingChanged')}
      fraction={task.progress ?? 0}
      onCancel={task.cancelTask}
    />
  ) : (
    <>
      {task.error && (
        <Notice
          tone="danger"
          title={t('csvImport.failed')}
          message={formatError(task.error)}
        />
      )}
      {footer}
    </>
  );
  return (
    <Screen
      header={
        <Header title={title} subtitle={state.fileName}>
          {state.step !== 'intro' && !isRunning && (
            <IconButton
              icon={FileUp}
              label={t('csvImport.chooseAnotherFile')}
              onPress={flow.chooseFile}
            />
          )}
        </Header>
      }
      footer={dockedContent}>
      <TaskBody isRunning={isRunning}>{children}</TaskBody>
    </Screen>
  );
}
