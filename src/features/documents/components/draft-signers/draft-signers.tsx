import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/action-sheet/action-sheet';
import { RowGroup } from '@/components/card/card';
import { Icon } from '@/components/icon/icon';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { Section } from '@/components/section/section';
import { SwitchRow } from '@/components/switch-row/switch-row';
import { useToast } from '@/components/toast/toast-provider';
import { MAX_SIGNER_COUNT } from '@/domains/documents/document-limits';
import { getPartyName, getShortPartyName } from '@/domains/documents/party-names';
import type { DocumentDetail, SignerEntryRequest, SignerSummary } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import {
  getSignerEntries,
  isParallelWithPrevious,
  isSequential,
  removeSigner,
  setSequential,
  swapSigners,
  toggleParallelWithPrevious,
} from '../../services/signer-order';
import { useUpdateDraftMutation } from '../../services/signing.service';
import { SignerRow } from '../signer-row/signer-row';

export function DraftSigners({ draft }: { draft: DocumentDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showError } = useToast();
  const [updateDraft] = useUpdateDraftMutation();
  const [menu, setMenu] = useState({ isOpen: false, index: 0 });
  const { signers } = draft;
  const entries = getSignerEntries(signers);
  const showsOrder = isSequential(entries);
  const selectedSigner = signers[menu.index];

  const { run: saveEntries } = useAsyncAction(
    (newEntries: SignerEntryRequest[]) => updateDraft({ documentId: draft.id, signers: newEntries }).unwrap(),
    showError,
  );

  function getSubtitle({ party }: SignerSummary, index: number): string {
    const previousSigner = signers[index - 1];
    if (previousSigner && showsOrder && isParallelWithPrevious(entries, index)) {
      return t('documents.signers.parallelWith', { name: getShortPartyName(previousSigner.party) });
    }
    return party.user ? party.user.company : t('documents.signers.invitedByEmail');
  }

  function createActions(index: number): (SheetAction | false)[] {
    const previousSigner = signers[index - 1];
    const isParallel = isParallelWithPrevious(entries, index);
    return [
      index > 0 && {
        label: t('documents.signers.moveUp'),
        icon: 'arrow-up',
        onPress: () => saveEntries(swapSigners(entries, index, index - 1)),
      },
      index < entries.length - 1 && {
        label: t('documents.signers.moveDown'),
        icon: 'arrow-down',
        onPress: () => saveEntries(swapSigners(entries, index, index + 1)),
      },
      previousSigner !== undefined && {
        label: t(isParallel ? 'documents.signers.signAfter' : 'documents.signers.signWith', {
          name: getShortPartyName(previousSigner.party),
        }),
        icon: isParallel ? 'return-down-forward' : 'people-outline',
        onPress: () => saveEntries(toggleParallelWithPrevious(entries, index)),
      },
      {
        label: t('common.remove'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => saveEntries(removeSigner(entries, index)),
      },
    ];
  }

  return (
    <Section title={t(showsOrder ? 'documents.signers.orderedTitle' : 'documents.signers.title')}>
      <RowGroup>
        {signers.map((signer, index) => (
          <SignerRow
            key={signer.id}
            signer={signer}
            showsOrder={showsOrder}
            subtitle={getSubtitle(signer, index)}
            trailing={<Icon name="ellipsis-horizontal" color="mutedText" />}
            onPress={() => setMenu({ isOpen: true, index })}
          />
        ))}
        {signers.length < MAX_SIGNER_COUNT ? (
          <ListRow
            title={t('documents.signers.add')}
            titleColor="primary"
            leading={<IconTile icon="person-add" size={38} />}
            trailing={null}
            onPress={() => navigation.navigate('AddSigner', { documentId: draft.id })}
          />
        ) : (
          <ListRow title={t('documents.signers.limit', { maxCount: MAX_SIGNER_COUNT })} titleColor="mutedText" />
        )}
        {signers.length > 1 && (
          <SwitchRow
            title={t('documents.signers.sequential')}
            subtitle={t(showsOrder ? 'documents.signers.sequentialHint' : 'documents.signers.parallelHint')}
            value={showsOrder}
            onChange={(isEnabled) => saveEntries(setSequential(entries, isEnabled))}
          />
        )}
      </RowGroup>
      <ActionSheet
        isOpen={menu.isOpen}
        title={selectedSigner && getPartyName(selectedSigner.party)}
        actions={createActions(menu.index)}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
    </Section>
  );
}
