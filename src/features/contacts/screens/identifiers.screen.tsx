import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { useSheet } from '@/components/bottom-sheet/use-sheet.hook';
import { Button } from '@/components/button/button';
import { StackHeader } from '@/components/header/header';
import { Notice } from '@/components/notice/notice';
import { QueryState } from '@/components/query-state/query-state';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { Section } from '@/components/section/section';
import type { Identifier, IdentifierList } from '@/infrastructure/api/generated/schema';
import type { ScreenProps } from '@/navigation/route-params';

import { IdentifierCard } from '../components/identifier-card/identifier-card';
import { IdentifierOptions } from '../components/identifier-options/identifier-options';
import { useListIdentifiersQuery } from '../services/identifiers.service';

export function IdentifiersScreen({ navigation }: ScreenProps<'Identifiers'>) {
  const { t } = useTranslation();
  const query = useListIdentifiersQuery();
  const optionsSheet = useSheet<Identifier>();

  function renderCard(identifier: Identifier) {
    return (
      <IdentifierCard key={identifier.id} identifier={identifier} onOpenOptions={() => optionsSheet.open(identifier)} />
    );
  }

  function renderAddButton(route: 'AddEmail' | 'AddPhone', label: string, refusalMessage: string | false) {
    if (refusalMessage) return <Notice tone="neutral" message={refusalMessage} />;
    return <Button variant="secondary" icon="add" label={label} onPress={() => navigation.navigate(route)} />;
  }

  function renderIdentifiers({ identifiers, maxEmailCount, maxPhoneNumberCount, isSmsConfigured }: IdentifierList) {
    const emails = identifiers.filter(({ type }) => type === 'email');
    const phoneNumbers = identifiers.filter(({ type }) => type === 'phone');
    const emailRefusalMessage = emails.length >= maxEmailCount && t('errors.too_many_emails', { limit: maxEmailCount });
    const phoneRefusalMessage = isSmsConfigured
      ? phoneNumbers.length >= maxPhoneNumberCount && t('errors.too_many_phone_numbers', { limit: maxPhoneNumberCount })
      : t('errors.sms_not_configured');

    return (
      <ScreenScrollView>
        <AppText variant="secondary" color="mutedText">
          {t('identifiers.introduction')}
        </AppText>
        <Section title={t('identifiers.emails')}>
          {emails.map(renderCard)}
          {renderAddButton('AddEmail', t('identifiers.addEmail'), emailRefusalMessage)}
        </Section>
        <Section title={t('identifiers.phoneNumbers')}>
          {phoneNumbers.map(renderCard)}
          {renderAddButton('AddPhone', t('identifiers.addPhone'), phoneRefusalMessage)}
        </Section>
        <AppText variant="secondary" color="mutedText">
          {t('identifiers.visibilityNote')}
        </AppText>
      </ScreenScrollView>
    );
  }

  return (
    <Screen background="grouped" header={<StackHeader title={t('identifiers.title')} />}>
      <QueryState query={query} skeleton="cards">
        {renderIdentifiers}
      </QueryState>
      {optionsSheet.item && (
        <IdentifierOptions identifier={optionsSheet.item} isOpen={optionsSheet.isOpen} onClose={optionsSheet.close} />
      )}
    </Screen>
  );
}
