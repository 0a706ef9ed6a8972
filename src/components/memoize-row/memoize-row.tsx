import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { type ComponentType, memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentDay } from '@/infrastructure/hooks/use-current-day.hook';

// RTK Query keeps a refetched item's identity only while its index stays, so an insertion replaces every later item.
function arePropsEqual<Props>(previousProps: Props, nextProps: Props): boolean {
  return copyWithStructuralSharing(previousProps, nextProps) === previousProps;
}

/**
 * Renders a list's row again only when its props, the language or the day change.
 * Arrays and plain objects are compared by value, and functions by identity.
 */
export function memoizeRow<Props extends object>(Row: ComponentType<Props>): ComponentType<Props> {
  return memo(function MemoizedRow(props: Props) {
    // Formatters read the language and the clock outside React.
    useTranslation();
    useCurrentDay();
    return <Row {...props} />;
  }, arePropsEqual);
}
