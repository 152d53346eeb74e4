import {valibotResolver} from '@hookform/resolvers/valibot';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {FORM_FIELDS, isTypedField} from './formFields';

function toFormValue(field, value) {
  return isTypedField(field) ? String(value ?? '') : (value ?? null);
}

/**
 * The state of a form in `FORM_FIELDS`, guarded against losing changes.
 * `closeForm(navigate)` leaves without that question, and keeps Save disabled
 * during the transition so that a second tap cannot add a duplicate.
 */
export function useRegisterForm({formName, schema, initialValues}) {
  const navigation = useNavigation();
  const fields = FORM_FIELDS[formName];
  const [isClosing, setIsClosing] = useState(false);
  const form = useForm({
    mode: 'onTouched',
    resolver: valibotResolver(schema),
    defaultValues: {
      ...initialValues,
      ...Object.fromEntries(
        fields.map(field => [
          field.name,
          toFormValue(field, initialValues?.[field.name]),
        ]),
      ),
    },
  });
  const {isDirty, isSubmitting, isSubmitted, errors} = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  return {
    form,
    fields,
    isBusy: isSubmitting || isClosing,
    hasErrors: isSubmitted && Object.keys(errors).length > 0,
    closeForm(navigate) {
      setIsClosing(true);
      allowLeaving();
      // The user can have left during a slow save.
      if (navigation.isFocused()) {
        navigate();
      }
    },
  };
}
