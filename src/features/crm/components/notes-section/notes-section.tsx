import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { Card } from '@/components/card/card';
import { Section } from '@/components/section/section';

export function NotesSection({ notes }: { notes: string }) {
  const { t } = useTranslation();
  if (notes === '') return null;

  return (
    <Section title={t('crm.fields.notes')}>
      <Card>
        <AppText selectable>{notes}</AppText>
      </Card>
    </Section>
  );
}
