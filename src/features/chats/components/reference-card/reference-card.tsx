import { View } from 'react-native';

import { DocumentReferenceCard } from '@/domains/documents/components/document-reference-card/document-reference-card';
import { ListingReferenceCard } from '@/domains/listings/components/listing-reference-card/listing-reference-card';
import { OrderReferenceCard } from '@/domains/orders/components/order-reference-card/order-reference-card';
import type { MessageReference } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { createReferenceCardStyles } from './reference-card.styles';

/** The live state of the document, listing or order that a message refers to. */
export function ReferenceCard({ reference }: { reference: MessageReference }) {
  const styles = useThemedStyles(createReferenceCardStyles);
  if (reference.type === 'document') return <DocumentReferenceCard reference={reference} />;

  return (
    <View style={styles.card}>
      {reference.type === 'order' ? (
        <OrderReferenceCard reference={reference} />
      ) : (
        <ListingReferenceCard reference={reference} />
      )}
    </View>
  );
}
