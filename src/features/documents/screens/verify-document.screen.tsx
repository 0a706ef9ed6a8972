import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { RowGroup } from '@/components/card/card';
import { StackHeader } from '@/components/header/header';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { InlineError } from '@/components/inline-error/inline-error';
import { ListRow } from '@/components/list-row/list-row';
import { PageIntro } from '@/components/page-intro/page-intro';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen/screen';
import { useToast } from '@/components/toast/toast-provider';
import { MAX_FILE_SIZE_BYTES } from '@/infrastructure/api/file-transfers';
import { useAppServices } from '@/infrastructure/app-services';
import type { LocalFile } from '@/infrastructure/device/files/files.types';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';

import { type CheckedFile, VerificationResult } from '../components/verification-result/verification-result';
import { pickPdf } from '../services/pick-pdf';
import { useVerifyFileMutation } from '../services/sealing.service';
import { computeSha256 } from '../services/sha256';

// Hashing reads the whole file into memory. A signed copy is somewhat larger than its original.
const MAX_CHECKED_SIZE_BYTES = 4 * MAX_FILE_SIZE_BYTES;

export function VerifyDocumentScreen() {
  const { t } = useTranslation();
  const { apiUrl, device } = useAppServices();
  const toast = useToast();
  const [verifyFile] = useVerifyFileMutation();
  const [checkedFile, setCheckedFile] = useState<CheckedFile>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const verification = useAsyncAction(
    async (file: LocalFile) => {
      setCheckedFile(undefined);
      if (file.sizeBytes > MAX_CHECKED_SIZE_BYTES) return setErrorMessage(t('pdf.verify.tooLarge'));
      setErrorMessage(undefined);
      const sha256 = await computeSha256(await device.files.readBytes(file));
      const { match } = await verifyFile({ sha256 }).unwrap();
      setCheckedFile({ file, sha256, match });
    },
    (error) => setErrorMessage(getErrorMessage(error)),
  );

  function chooseFile() {
    pickPdf().then((file) => file && verification.run(file), toast.showError);
  }

  const chooseButton = (
    <Button
      icon="document-outline"
      label={t(checkedFile ? 'pdf.verify.chooseAnother' : 'pdf.verify.choose')}
      isLoading={verification.isRunning}
      onPress={chooseFile}
    />
  );

  return (
    <Screen
      background="grouped"
      header={<StackHeader title={t('pdf.verify.title')} />}
      footer={
        <ScreenFooter primaryAction={chooseButton}>
          <InlineError message={errorMessage} />
        </ScreenFooter>
      }
      offlineMessage={t('pdf.verify.offline')}
    >
      <ScreenScrollView>
        {checkedFile ? (
          <VerificationResult {...checkedFile} />
        ) : (
          <PageIntro
            icon="shield-checkmark"
            tone="primary"
            title={t('pdf.verify.heading')}
            description={t('pdf.verify.description')}
          />
        )}
        <RowGroup>
          <ListRow
            leading={<IconTile icon="lock-closed" />}
            title={t('pdf.verify.privacyTitle')}
            subtitle={t('pdf.verify.privacyDescription')}
          />
          <ListRow
            leading={<IconTile icon="globe" />}
            title={t('pdf.verify.shareTitle')}
            subtitle={t('pdf.verify.shareDescription')}
            onPress={() => void device.files.shareText(`${apiUrl}/verify`).catch(toast.showError)}
          />
        </RowGroup>

        <AppText variant="secondary" color="mutedText" align="center">
          {t('pdf.verify.note')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
