import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { StackHeader } from '@/components/header/header';
import { type QueryResult, QueryState } from '@/components/query-state/query-state';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { hasErrorCode } from '@/infrastructure/api/api-error';

interface DetailScreenProps<Data> {
  title: string;
  query: QueryResult<Data>;
  onEdit: (data: Data) => void;
  children: (data: Data) => ReactNode;
}

/** The frame of a client's and a deal's screen. */
export function DetailScreen<Data>({ title, query, onEdit, children }: DetailScreenProps<Data>) {
  const { t } = useTranslation();
  const editableData = hasErrorCode(query.error, 'not_found') ? undefined : query.currentData;
  const editButton = editableData && (
    <Button variant="text" isCompact label={t('common.edit')} onPress={() => onEdit(editableData)} />
  );

  return (
    <Screen background="grouped" header={<StackHeader title={title} actions={editButton} />}>
      <QueryState query={query} skeleton="cards">
        {(data) => <ScreenScrollView>{children(data)}</ScreenScrollView>}
      </QueryState>
    </Screen>
  );
}
