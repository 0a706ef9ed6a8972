import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { EditorLoader } from '@/components/editor-loader/editor-loader';
import { useToast } from '@/components/toast/toast-provider';
import { useCurrenciesQuery } from '@/domains/money/currencies.service';
import type { Deal } from '@/infrastructure/api/generated/schema';
import type { ScreenProps } from '@/navigation/route-params';

import { DealForm } from '../components/deal-form/deal-form';
import { useClient } from '../hooks/use-client.hook';
import { useGetDealQuery } from '../services/deals.service';

export function DealEditorScreen({ route, navigation }: ScreenProps<'DealEditor'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { dealId, clientId, userId, ...initialValues } = route.params ?? {};
  const currenciesQuery = useCurrenciesQuery();
  const dealQuery = useGetDealQuery(dealId ?? skipToken);
  const clientQuery = useClient({ clientId, userId });
  const title = t(dealId ? 'crm.deals.edit' : 'crm.deals.new');

  function closeEditor(deal: Deal) {
    // Only an order passes userId, and its screen does not list the new deal.
    if (userId) return navigation.replace('DealDetail', { dealId: deal.id });
    if (!dealId) toast.showSuccess(t('crm.deals.added', { stage: t(`crm.stages.${deal.stage}`) }));
    navigation.goBack();
  }

  function renderForm(deal: Partial<Deal>) {
    return (
      <EditorLoader title={title} query={currenciesQuery}>
        {(currencies) => <DealForm screenTitle={title} deal={deal} currencies={currencies} onSaved={closeEditor} />}
      </EditorLoader>
    );
  }

  if (dealId) {
    return (
      <EditorLoader title={title} query={dealQuery}>
        {renderForm}
      </EditorLoader>
    );
  }
  if (!clientId && !userId) return renderForm(initialValues);
  return (
    <EditorLoader title={title} query={clientQuery}>
      {(client) => renderForm({ ...initialValues, client })}
    </EditorLoader>
  );
}
