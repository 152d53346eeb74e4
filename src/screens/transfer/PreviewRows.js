import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ListRow} from '../../components/ListRow';
import {AppError} from '../../domain/AppError';
import {hasTankData} from '../../domain/import/importPlan';
import {useText} from '../../languages/useText';
import {RECORD_ICONS} from '../../theme/recordIcons';
import {shortenText} from './importTexts';

export function RecordRow({row, isNew}) {
  const {t, formatCapacity, formatDate, formatTank, joinDetails} = useText();
  const {rowNumber, clientName, propertyName, kind, tankName, lastCleanedOn} =
    row;
  const isTank = hasTankData(row);
  const tankDetails = joinDetails(
    kind ? formatTank({kind, name: tankName}) : tankName,
    row.material,
    formatCapacity(row.capacityM3),
  );
  const lines = [
    joinDetails(
      t('csvImport.rowNumber', {rowNumber}),
      clientName !== propertyName && clientName,
    ),
    isTank ? tankDetails : t('csvImport.propertyOnly'),
    lastCleanedOn &&
      t('csvImport.lastCleaned', {date: formatDate(lastCleanedOn)}),
  ];
  return (
    <ListRow
      icon={isTank ? RECORD_ICONS.tank : RECORD_ICONS.property}
      tone={isNew ? 'accent' : 'neutral'}
      title={propertyName}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
}

export function ProblemRow({problem}) {
  const {t, formatError, joinDetails} = useText();
  const {rowNumber, column, text, code, details} = problem;
  const lines = [
    text && t('csvImport.cellText', {text: shortenText(text)}),
    formatError(new AppError(code, details)),
  ];
  return (
    <ListRow
      icon={TriangleAlert}
      tone="danger"
      title={joinDetails(
        t('csvImport.rowNumber', {rowNumber}),
        shortenText(column),
      )}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
}
