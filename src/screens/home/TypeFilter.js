import ListFilter from 'lucide-react-native/icons/list-filter';
import {useState} from 'react';
import {IconButton} from '../../components/IconButton';
import {PickerSheet} from '../../components/PickerSheet';
import {DEADLINE_TYPES} from '../../domain/deadlines';
import {groupBy} from '../../domain/groupBy';
import {useText} from '../../languages/useText';

const ALL_TYPES_ID = 'all';

function listOptions(deadlines, t) {
  const deadlinesByType = groupBy(deadlines, each => each.deadlineType);
  const createOption = (id, title, items = []) => ({
    id,
    title,
    badge: {label: String(items.length)},
  });
  return [
    createOption(ALL_TYPES_ID, t('home.allTypes'), deadlines),
    ...DEADLINE_TYPES.map(type =>
      createOption(
        type,
        t(`deadlines.type.${type}`),
        deadlinesByType.get(type),
      ),
    ),
  ];
}

/** A header button that picks one deadline type, or null for all. */
export function TypeFilter({deadlines, selectedType, onSelect}) {
  const {t} = useText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ListFilter}
        label={t('home.filter')}
        color={selectedType ? 'accent' : 'text'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('home.filter')}
          options={listOptions(deadlines, t)}
          selectedIds={[selectedType ?? ALL_TYPES_ID]}
          onSelect={id => onSelect(id === ALL_TYPES_ID ? null : id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
