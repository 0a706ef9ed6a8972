import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state/empty-state';
import { Notice } from '@/components/notice/notice';
import { Skeleton, type SkeletonLayout } from '@/components/skeleton/skeleton';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';
import { selectIsOffline } from '@/infrastructure/realtime/connection.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';

/** The part of an RTK Query hook's result that decides what to show. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Reports that the data on screen could not be fetched again. Offline, `OfflineBanner` does. */
export function RefetchErrorBanner({ query }: { query: QueryResult<unknown> }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  if (!query.error || query.isFetching || isOffline) return null;

  return (
    <Notice
      isBanner
      tone="warning"
      icon="alert-circle-outline"
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton: SkeletonLayout;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error, offline and not-found states, or else its data. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { currentData, error, isFetching } = query;

  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState icon="eye-off" tone="neutral" title={t('states.notFoundTitle')} description={t('errors.not_found')} />
    );
  }

  if (currentData !== undefined) {
    return (
      <>
        <RefetchErrorBanner query={query} />
        {children(currentData)}
      </>
    );
  }

  if (isFetching || !error) return <Skeleton layout={skeleton} />;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      tone="warning"
      title={t('states.errorTitle')}
      description={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
