import { useMemo } from 'react';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Footer from '../../../components/Footer';
import Notice from '../../../components/Notice';
import ScrollArea from '../../../components/ScrollArea';
import Surface from '../../../components/Surface';
import { findAmbiguousDate, hasNameColumn } from '../../../contacts/importing/csvRows';
import { parseCsvDate } from '../../../contacts/importing/csvDates';
import { formatShortDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import SettingsRow from '../../settings/SettingsRow';
import SettingsSection from '../../settings/SettingsSection';
import ColumnRow from './ColumnRow';

const DATE_ORDERS = ['dayFirst', 'monthFirst'];
const ROW_INSET = 16;

/** Shows the mapping of `table` for the user to change. Columns without any value are hidden. */
const ColumnsStep = ({ fileName, table, onChangeColumn, onContinue }) => {
  const { columns, rows } = table;
  const ambiguousDate = useMemo(() => findAmbiguousDate(table), [table]);
  const usedColumns = columns.filter(({ sample }) => sample);
  const recognizedColumns = usedColumns.filter(({ isRecognized }) => isRecognized);
  const unrecognizedColumns = usedColumns.filter(({ isRecognized }) => !isRecognized);

  const renderColumn = (column) => {
    const index = columns.indexOf(column);
    return (
      <ColumnRow
        key={index}
        column={column}
        canBeLabel={columns.some(({ labelIndex }) => labelIndex === index)}
        onChangeField={(field) => onChangeColumn(index, { field })}
      />
    );
  };

  return (
    <>
      <ScrollArea isAboveBar hasInputs={false}>
        <Surface>
          <SettingsRow
            icon="file-delimited-outline"
            title={fileName ?? 'Your file'}
            subtitle={`${formatCount(rows.length, 'row')} · ${recognizedColumns.length} of ${formatCount(usedColumns.length, 'column')} recognized`}
          />
        </Surface>
        {unrecognizedColumns.length > 0 && (
          <SettingsSection title="Not recognized" dividerInset={ROW_INSET}>
            {unrecognizedColumns.map(renderColumn)}
          </SettingsSection>
        )}
        {recognizedColumns.length > 0 && (
          <SettingsSection title="Recognized" dividerInset={ROW_INSET}>
            {recognizedColumns.map(renderColumn)}
          </SettingsSection>
        )}
      </ScrollArea>
      <Footer>
        {!hasNameColumn(columns) && (
          <Notice text="Choose the column that holds the name or the company." />
        )}
        {ambiguousDate ? (
          <>
            <Notice text={`Which date is “${ambiguousDate.value}” in ${ambiguousDate.header}?`} />
            <ButtonRow>
              {DATE_ORDERS.map((dateOrder) => (
                <Button
                  key={dateOrder}
                  variant="secondary"
                  label={formatShortDate(parseCsvDate(ambiguousDate.value, dateOrder))}
                  onPress={() => onChangeColumn(ambiguousDate.index, { dateOrder })}
                />
              ))}
            </ButtonRow>
          </>
        ) : (
          <Button label="Continue" isDisabled={!hasNameColumn(columns)} onPress={onContinue} />
        )}
      </Footer>
    </>
  );
};

export default ColumnsStep;
