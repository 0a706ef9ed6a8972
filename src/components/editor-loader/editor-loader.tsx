import type { ComponentProps, ReactNode } from 'react';

import { StackHeader } from '@/components/header/header';
import { type QueryResult, QueryState } from '@/components/query-state/query-state';
import { Screen } from '@/components/screen/screen';
import { hasErrorCode } from '@/infrastructure/api/api-error';

interface EditorLoaderProps<Data> extends Pick<ComponentProps<typeof Screen>, 'background'> {
  title: string;
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the editor once its initial values have loaded, and until then the state of their query. */
export function EditorLoader<Data>({ title, query, background = 'grouped', children }: EditorLoaderProps<Data>) {
  if (query.currentData !== undefined && !hasErrorCode(query.error, 'not_found')) return children(query.currentData);

  return (
    <Screen background={background} header={<StackHeader title={title} />}>
      <QueryState query={query} skeleton="cards">
        {() => null}
      </QueryState>
    </Screen>
  );
}
