import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row/list-row';
import { PartyAvatar } from '@/domains/documents/components/party-avatar/party-avatar';
import { getPartyName } from '@/domains/documents/party-names';
import type { SignerSummary } from '@/infrastructure/api/generated/schema';

interface SignerRowProps {
  signer: SignerSummary;
  showsOrder: boolean;
  subtitle?: string;
  trailing: ReactNode;
  onPress?: () => void;
}

export function SignerRow({ signer, showsOrder, ...rowProps }: SignerRowProps) {
  const { t } = useTranslation();
  const name = signer.isViewer ? t('common.you') : getPartyName(signer.party);

  return (
    <ListRow
      title={showsOrder ? `${signer.order}. ${name}` : name}
      leading={<PartyAvatar party={signer.party} size={38} />}
      {...rowProps}
    />
  );
}
