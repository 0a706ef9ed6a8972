import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile/icon-tile';
import { InlineError } from '@/components/inline-error/inline-error';
import { ListRow } from '@/components/list-row/list-row';
import { PagedList } from '@/components/paged-list/paged-list';
import { ScreenToolbar } from '@/components/screen/screen';
import { SearchField } from '@/components/search-field/search-field';
import { useSearchField } from '@/components/search-field/use-search-field.hook';
import type { ClientSummary } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';

import { MAX_NAME_LENGTH } from '../../form-schemas';
import { useCreateClientMutation, useListClientsInfiniteQuery } from '../../services/clients.service';
import { ClientRow } from '../client-row/client-row';

/** Picks a client, or adds one with the typed name. */
export function ClientPicker({ onPick }: { onPick: (client: ClientSummary) => void }) {
  const { t } = useTranslation();
  const search = useSearchField();
  const query = useListClientsInfiniteQuery({ query: search.query });
  const [createClient] = useCreateClientMutation();
  const [clientKey] = useState(randomUUID);
  const [errorMessage, setErrorMessage] = useState<string>();

  const creation = useAsyncAction(
    async () => onPick(await createClient({ clientKey, name: search.query }).unwrap()),
    (error) => setErrorMessage(getErrorMessage(error)),
  );

  const creationRow = (
    <ListRow
      title={t('crm.clients.addNamed', { name: search.query })}
      titleColor="primary"
      leading={<IconTile icon="person-add" size={44} />}
      trailing={null}
      onPress={creation.run}
    />
  );

  return (
    <>
      <ScreenToolbar>
        <SearchField
          placeholder={t('crm.clients.searchOrAdd')}
          {...search.fieldProps}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
        <InlineError message={errorMessage} />
      </ScreenToolbar>
      <PagedList
        query={query}
        skeleton="rows"
        emptyState={{ icon: 'people', title: t('crm.clients.emptyTitle'), description: t('crm.clients.typeToAdd') }}
        renderItem={({ item }) => <ClientRow client={item} onPress={() => onPick(item)} />}
        ListHeaderComponent={search.query ? creationRow : null}
        ListEmptyComponent={null}
      />
    </>
  );
}
