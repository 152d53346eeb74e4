import {selectDeadlineSources} from '../../database/deadlineSources';
import {selectSetupProgress} from '../../database/setupProgress';
import {calculateDeadlines} from '../../domain/deadlines';

export function createDeadlineService({database}) {
  return {
    /**
     * Resolves `[{id, deadlineType, recordType, recordId, dueOn, urgency}]`, most
     * urgent first, each with the names that describe it.
     */
    listDeadlines: async today =>
      calculateDeadlines(
        await database.runExclusive(selectDeadlineSources),
        today,
      ),

    getSetupProgress: () => selectSetupProgress(database),
  };
}
