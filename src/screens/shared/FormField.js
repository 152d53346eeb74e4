import {useController} from 'react-hook-form';
import {TextField} from '../../components/TextField';
import {useText} from '../../languages/useText';

/** Binds `component`, which takes `value`, `onChange` and `error`, to a form field. The default is a `TextField`. */
export function FormField({
  control,
  name,
  component: Component,
  ...fieldProps
}) {
  const {formatIssue} = useText();
  const {field, fieldState} = useController({control, name});
  const error = fieldState.error && formatIssue(fieldState.error.message);
  if (Component) {
    return (
      <Component
        value={field.value}
        onChange={field.onChange}
        error={error}
        {...fieldProps}
      />
    );
  }
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
      {...fieldProps}
    />
  );
}
