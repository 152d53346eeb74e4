import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {ListRow} from '../../components/ListRow';
import {PickerSheet} from '../../components/PickerSheet';
import {useText} from '../../languages/useText';
import {selectPreferences, setPreferences} from '../../store/preferencesSlice';

const PREFERENCE_VALUES = {
  language: ['system', 'ja', 'en'],
  reportLanguage: ['app', 'ja', 'en'],
  theme: ['system', 'light', 'dark'],
};

/** Shows the preference `name`, and picks its value in a sheet. */
export function PreferenceRow({name, icon}) {
  const {t} = useText();
  const dispatch = useDispatch();
  const value = useSelector(selectPreferences)[name];
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`settings.preference.${name}`);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={t(`settings.option.${value}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={title}
          options={PREFERENCE_VALUES[name].map(id => ({
            id,
            title: t(`settings.option.${id}`),
          }))}
          selectedIds={[value]}
          onSelect={id => dispatch(setPreferences({[name]: id}))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
