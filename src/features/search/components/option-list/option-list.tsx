import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/empty-state/empty-state';
import { type QueryResult, QueryState } from '@/components/query-state/query-state';
import { ScreenToolbar } from '@/components/screen/screen';
import { SearchField } from '@/components/search-field/search-field';

interface OptionListProps<Option> {
  placeholder: string;
  fieldProps: { value: string; onChangeText: (text: string) => void };
  request: QueryResult<Option[]> & { data?: Option[] };
  /** Rows that precede the server's options while the search field is empty. */
  fixedRows: ReactNode;
  renderOption: (option: Option) => ReactNode;
}

/** The content of a filter's sheet: a search field over options from the server. */
export function OptionList<Option>({
  placeholder,
  fieldProps,
  request,
  fixedRows,
  renderOption,
}: OptionListProps<Option>) {
  const { t } = useTranslation();
  const isNarrowed = fieldProps.value.trim() !== '';

  function renderOptions(options: Option[]) {
    if (isNarrowed && options.length === 0) {
      return (
        <EmptyState
          icon="search"
          tone="neutral"
          title={t('states.noResultsTitle')}
          description={t('states.noResultsDescription')}
        />
      );
    }
    return (
      <ScrollView role="radiogroup" keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        {!isNarrowed && fixedRows}
        {options.map(renderOption)}
      </ScrollView>
    );
  }

  return (
    <>
      <ScreenToolbar>
        <SearchField placeholder={placeholder} {...fieldProps} />
      </ScreenToolbar>
      <QueryState
        query={{ ...request, currentData: request.isFetching ? request.data : request.currentData }}
        skeleton="rows"
      >
        {renderOptions}
      </QueryState>
    </>
  );
}
