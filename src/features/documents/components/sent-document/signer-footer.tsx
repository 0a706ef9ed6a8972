import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { Notice } from '@/components/notice/notice';
import { ScreenFooter } from '@/components/screen/screen';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useSigningRestriction } from '../../hooks/use-signing-restriction.hook';

export function SignerFooter({ document, onDecline }: { document: DocumentDetail; onDecline: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const restriction = useSigningRestriction(document);

  return (
    <ScreenFooter
      secondaryAction={
        document.turn && <Button variant="secondary" label={t('documents.decline.action')} onPress={onDecline} />
      }
      primaryAction={
        <Button
          icon="create-outline"
          label={t('documents.sign')}
          isDisabled={restriction !== undefined}
          onPress={() => navigation.navigate('DocumentReview', { documentId: document.id })}
        />
      }
    >
      {restriction && <Notice {...restriction} />}
    </ScreenFooter>
  );
}
