import { Children, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { Card, RowGroup } from '@/components/card/card';
import { Notice } from '@/components/notice/notice';
import type { QueryResult } from '@/components/query-state/query-state';
import { Section } from '@/components/section/section';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';
import { useThemedStyles } from '@/styles/theme.context';

import { createDetailSectionStyles } from './detail-section.styles';

interface DetailSectionProps extends Omit<ComponentProps<typeof Section>, 'children'> {
  query: QueryResult<unknown> & { hasNextPage?: boolean; fetchNextPage?: () => unknown };
  /** Without it, a section that has no rows is left out. */
  emptyText?: string;
  children: ReactNode;
}

/** A card of rows that load separately from the screen's subject, with their loading, error and empty states. */
export function DetailSection({ query, emptyText, children, ...sectionProps }: DetailSectionProps) {
  const styles = useThemedStyles(createDetailSectionStyles);
  const { t } = useTranslation();
  const hasRows = Children.toArray(children).length > 0;
  const hasFailed = query.currentData === undefined && Boolean(query.error) && !query.isFetching;
  if (!hasRows && !hasFailed && !emptyText) return null;

  function renderContent() {
    if (hasFailed) {
      const retryAction = { label: t('common.retry'), onPress: query.refetch };
      return (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={getErrorMessage(query.error)}
          action={retryAction}
        />
      );
    }
    if (query.currentData === undefined) return <View style={styles.skeleton} />;
    if (!hasRows) {
      return (
        <Card>
          <AppText color="mutedText">{emptyText}</AppText>
        </Card>
      );
    }
    return (
      <RowGroup>
        {children}
        {query.hasNextPage && (
          <Button
            variant="text"
            label={t('crm.showMore')}
            isLoading={query.isFetching}
            onPress={() => query.fetchNextPage?.()}
          />
        )}
      </RowGroup>
    );
  }

  return <Section {...sectionProps}>{renderContent()}</Section>;
}
