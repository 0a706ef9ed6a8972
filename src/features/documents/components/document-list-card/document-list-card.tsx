import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Card } from '@/components/card/card';
import { memoizeRow } from '@/components/memoize-row/memoize-row';
import { StatusLabel } from '@/components/status-label/status-label';
import { Touchable } from '@/components/touchable/touchable';
import { PartyAvatar } from '@/domains/documents/components/party-avatar/party-avatar';
import { SigningProgress } from '@/domains/documents/components/signing-progress/signing-progress';
import { formatDocumentSubtitle, getDocumentStatusLabel } from '@/domains/documents/document-status';
import { PdfThumbnail } from '@/domains/pdf/components/pdf-thumbnail/pdf-thumbnail';
import type { DocumentSummary } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createDocumentListCardStyles } from './document-list-card.styles';

const MAX_AVATAR_COUNT = 3;

export const DocumentListCard = memoizeRow(function DocumentListCard({ document }: { document: DocumentSummary }) {
  const styles = useThemedStyles(createDocumentListCardStyles);
  const navigation = useAppNavigation();
  const { signers } = document;
  const hiddenAvatarCount = signers.length - MAX_AVATAR_COUNT;

  return (
    <Touchable onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })} style={styles.target}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <PdfThumbnail attachment={document.attachment} width={44} />
          <View style={styles.text}>
            <AppText variant="title" numberOfLines={2}>
              {document.title}
            </AppText>
            <AppText variant="secondary" color="mutedText" numberOfLines={2}>
              {formatDocumentSubtitle(document)}
            </AppText>
            <View style={styles.statusRow}>
              <View style={styles.text}>
                <StatusLabel {...getDocumentStatusLabel(document)} />
              </View>
              <View aria-hidden style={styles.avatars}>
                {signers.slice(0, MAX_AVATAR_COUNT).map((signer) => (
                  <View key={signer.id} style={styles.avatarRing}>
                    <PartyAvatar party={signer.party} size={24} />
                  </View>
                ))}
                {hiddenAvatarCount > 0 && (
                  <AppText variant="caption" weight="semibold" color="mutedText">
                    +{hiddenAvatarCount}
                  </AppText>
                )}
              </View>
            </View>
          </View>
        </View>
        {document.status !== 'draft' && <SigningProgress signers={signers} />}
      </Card>
    </Touchable>
  );
});
