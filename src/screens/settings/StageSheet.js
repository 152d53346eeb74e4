import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ChoiceButton} from '../../components/ChoiceButton';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {
  DEFAULT_OFFSETS,
  STAGE_FORM_SCHEMA,
  sortOffsets,
} from '../../domain/reminderStages';
import {useText} from '../../languages/useText';
import {useSaveReminderOffsetsMutation} from '../../store/remindersApi';
import {SPACING} from '../../theme/metrics';
import {FormField} from '../shared/FormField';
import {formatOffsets} from './formatOffsets';

const COMMON_OFFSETS = [180, 90, 60, 30, 14, 7, 1, 0];

function OffsetChoices({options, value: offsets, error, onChange}) {
  const text = useText();
  const toggleOffset = offset =>
    onChange(
      offsets.includes(offset)
        ? offsets.filter(other => other !== offset)
        : [...offsets, offset],
    );
  return (
    <>
      <View style={styles.choices}>
        {options.map(offset => (
          <ChoiceButton
            key={offset}
            role="checkbox"
            label={formatOffsets([offset], text)}
            isSelected={offsets.includes(offset)}
            onPress={() => toggleOffset(offset)}
            style={styles.choice}
          />
        ))}
      </View>
      {error && <Notice tone="danger" message={error} />}
    </>
  );
}

/** Edits the stages of one deadline type. */
export function StageSheet({deadlineType, offsets, onClose}) {
  const {t, formatError} = useText();
  const [saveOffsets, {error, isLoading}] = useSaveReminderOffsetsMutation();
  const {control, handleSubmit, reset} = useForm({
    resolver: valibotResolver(STAGE_FORM_SCHEMA),
    defaultValues: {offsets, otherOffset: ''},
  });

  const saveStages = handleSubmit(async fields => {
    const result = await saveOffsets({deadlineType, offsets: fields.offsets});
    if (!result.error) {
      onClose();
    }
  });

  return (
    <Sheet
      title={t(`deadlines.type.${deadlineType}`)}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isLoading}
          onPress={saveStages}
        />
      }>
      <ScrollBody style={styles.body}>
        <FormField
          control={control}
          name="offsets"
          component={OffsetChoices}
          options={sortOffsets([...COMMON_OFFSETS, ...offsets])}
        />
        <FormField
          control={control}
          name="otherOffset"
          label={t('reminderSettings.otherOffset')}
          unit={t('reminderSettings.dayUnit')}
          inputMode="numeric"
          isOptional
        />
        {error && <Notice tone="danger" message={formatError(error)} />}
        <Button
          variant="text"
          label={t('reminderSettings.useDefaults')}
          onPress={() =>
            reset({offsets: DEFAULT_OFFSETS[deadlineType], otherOffset: ''})
          }
        />
      </ScrollBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: {paddingBottom: 0},
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  choice: {flexGrow: 1, flexBasis: '45%'},
});
