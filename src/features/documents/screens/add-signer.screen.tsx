import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/header/header';
import { ListRow } from '@/components/list-row/list-row';
import { Screen } from '@/components/screen/screen';
import { useToast } from '@/components/toast/toast-provider';
import { ContactPicker } from '@/domains/contacts/components/contact-picker/contact-picker';
import { UserAvatar } from '@/domains/users/components/user-avatar/user-avatar';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { DocumentDetail, SignerEntryRequest } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import type { ScreenProps } from '@/navigation/route-params';

import { DocumentLoader } from '../components/document-loader/document-loader';
import { appendSigner, getSignerEntries } from '../services/signer-order';
import { useUpdateDraftMutation } from '../services/signing.service';

function SignerPicker({ draft, onAdded }: { draft: DocumentDetail; onAdded: () => void }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const user = useCurrentUser();
  const [updateDraft] = useUpdateDraftMutation();
  const entries = getSignerEntries(draft.signers);
  const pickedUserIds = entries.flatMap((entry) => entry.userId ?? []);

  const addition = useAsyncAction(async (signer: Omit<SignerEntryRequest, 'order'>) => {
    await updateDraft({ documentId: draft.id, signers: appendSigner(entries, signer) }).unwrap();
    onAdded();
  }, showError);

  return (
    <Screen header={<StackHeader title={t('documents.signers.add')} />}>
      <ContactPicker
        excludedUserIds={pickedUserIds}
        onPickUser={({ id }) => addition.run({ userId: id })}
        onPickEmail={(email) => addition.run(email === user.email ? { userId: user.id } : { email })}
        header={
          !pickedUserIds.includes(user.id) && (
            <ListRow
              title={t('documents.signers.addSelf')}
              subtitle={user.email}
              leading={<UserAvatar user={user} />}
              onPress={() => addition.run({ userId: user.id })}
            />
          )
        }
      />
    </Screen>
  );
}

export function AddSignerScreen({ navigation, route }: ScreenProps<'AddSigner'>) {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {(draft) => <SignerPicker draft={draft} onAdded={navigation.goBack} />}
    </DocumentLoader>
  );
}
