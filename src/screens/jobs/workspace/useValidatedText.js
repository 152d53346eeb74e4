import * as v from 'valibot';
import {useAutosavedText} from '../../../hooks/useAutosavedText';
import {useText} from '../../../languages/useText';

/**
 * Autosaves typed text through `schema`: `onValue(value)` when it is valid, and
 * `onInvalidText(text)` when it is not. `error` is the message of `invalidText`.
 */
export function useValidatedText({
  schema,
  value,
  invalidText,
  isUnfinished,
  onValue,
  onInvalidText,
}) {
  const {formatIssue} = useText();

  function saveText(text) {
    const result = v.safeParse(schema, text);
    if (result.success) {
      onValue(result.output);
    } else {
      onInvalidText(text);
    }
  }

  const input = useAutosavedText({
    initialText: invalidText ?? String(value ?? ''),
    isUnfinished,
    onSave: saveText,
  });
  const issue =
    invalidText !== undefined && v.safeParse(schema, invalidText).issues?.[0];
  return {...input, error: issue ? formatIssue(issue.message) : undefined};
}
