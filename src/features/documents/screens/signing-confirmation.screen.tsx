import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { RowGroup } from '@/components/card/card';
import { Icon } from '@/components/icon/icon';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen/screen';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import type { ScreenProps } from '@/navigation/route-params';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createSigningConfirmationScreenStyles } from './signing-confirmation.screen.styles';
import { AttachToDealRow } from '../components/attach-to-deal-row/attach-to-deal-row';
import { DocumentFiles } from '../components/document-files/document-files';
import { DocumentLoader } from '../components/document-loader/document-loader';
import { SignerList } from '../components/signer-list/signer-list';

function SigningConfirmation({ document }: { document: DocumentDetail }) {
  const styles = useThemedStyles(createSigningConfirmationScreenStyles);
  const { motionDurationMs } = useTheme();
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { chatId, title } = document;
  const stage = document.status === 'completed' ? 'completed' : 'signed';

  const dealRow = <AttachToDealRow documentId={document.id} />;
  const doneButton = chatId ? (
    <Button
      label={t('documents.confirmation.backToChat')}
      onPress={() => navigation.popTo('Conversation', { chatId })}
    />
  ) : (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  );

  return (
    <Screen footer={<ScreenFooter primaryAction={doneButton} />}>
      <ScreenScrollView>
        <View style={styles.heading}>
          <Animated.View entering={ZoomIn.duration(motionDurationMs)} style={styles.badge}>
            <Icon name="checkmark-circle" size={68} color="success" />
          </Animated.View>
          <AppText role="heading" variant="heading" align="center">
            {t(`documents.confirmation.${stage}Title`)}
          </AppText>
          <AppText color="mutedText" align="center">
            {t(`documents.confirmation.${stage}Description`, { title })}
          </AppText>
        </View>
        {stage === 'completed' ? (
          <DocumentFiles document={document}>{dealRow}</DocumentFiles>
        ) : (
          <>
            <SignerList document={document} />
            <RowGroup>{dealRow}</RowGroup>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

export function SigningConfirmationScreen({ route }: ScreenProps<'SigningConfirmation'>) {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {(document) => <SigningConfirmation document={document} />}
    </DocumentLoader>
  );
}
