import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Header} from '../../../components/Header';
import {Notice} from '../../../components/Notice';
import {Screen, ScrollBody} from '../../../components/Screen';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';
import {RegisterField} from './RegisterField';

/** The screen of every register form. `state` is the result of `useRegisterForm`. */
export function FormLayout({state, title, subtitle, note, onSave, children}) {
  const {t} = useText();
  const {form, fields, isBusy, hasErrors} = state;
  const footer = (
    <>
      {hasErrors && (
        <AppText variant="smallLabel" color="danger" style={styles.error}>
          {t('registers.checkFields')}
        </AppText>
      )}
      <Button
        label={t('common.save')}
        isBusy={isBusy}
        onPress={form.handleSubmit(onSave)}
      />
    </>
  );
  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} />}
      footer={footer}>
      <ScrollBody style={styles.body}>
        {note ? <Notice message={note} /> : null}
        {fields.map((field, index) => (
          <RegisterField
            key={field.name}
            form={form}
            field={field}
            nextField={fields[index + 1]}
          />
        ))}
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {gap: SPACING.lg},
  error: {textAlign: 'center'},
});
