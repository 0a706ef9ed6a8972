import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { RowGroup } from '@/components/card/card';
import { SelectField } from '@/components/select-field/select-field';
import { SwitchRow } from '@/components/switch-row/switch-row';
import type { ImportColumn, ImportPlan } from '@/infrastructure/api/generated/schema';

const FIELDS = ['name', 'first_name', 'last_name', 'company', 'email', 'phone', 'notes', 'ignored'] as const;
const MAX_SAMPLE_TEXT_LENGTH = 90;

function formatSampleCells({ sampleCells }: ImportColumn): string {
  const characters = [...sampleCells.join(' · ').replace(/\s+/g, ' ')];
  return characters.slice(0, MAX_SAMPLE_TEXT_LENGTH).join('') + (characters.length > MAX_SAMPLE_TEXT_LENGTH ? '…' : '');
}

interface ColumnMappingProps {
  plan: ImportPlan;
  isDisabled: boolean;
  onColumnsChange: (columns: ImportColumn[]) => void;
  onHasHeaderChange: (hasHeader: boolean) => void;
}

export function ColumnMapping({ plan, isDisabled, onColumnsChange, onHasHeaderChange }: ColumnMappingProps) {
  const { t } = useTranslation();
  const options = FIELDS.map((field) => ({ value: field, label: t(`crm.import.fields.${field}`) }));

  function setField(changedColumn: ImportColumn, field: ImportColumn['field']) {
    onColumnsChange(plan.columns.map((column) => (column === changedColumn ? { ...column, field } : column)));
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('crm.import.hasHeader')}
          value={plan.hasHeader}
          isDisabled={isDisabled}
          onChange={onHasHeaderChange}
        />
      </RowGroup>
      <AppText color="mutedText">{t('crm.import.mappingDescription')}</AppText>
      {plan.columns.map(
        (column, index) =>
          // An address book's export has dozens of columns that hold nothing.
          column.sampleCells.length > 0 && (
            <SelectField
              key={index}
              label={column.header || t('crm.import.column', { number: index + 1 })}
              hint={formatSampleCells(column)}
              options={options}
              value={column.field}
              onChange={(field) => setField(column, field)}
            />
          ),
      )}
    </>
  );
}
