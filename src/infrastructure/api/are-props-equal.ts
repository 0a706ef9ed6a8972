import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

/**
 * The `memo` comparator of a list's row. It compares arrays and plain objects by value, and functions by identity.
 * RTK Query keeps a refetched item's identity only while its index stays, so an insertion replaces every later item.
 */
export function arePropsEqual<Props extends object>(previousProps: Props, nextProps: Props): boolean {
  return copyWithStructuralSharing(previousProps, nextProps) === previousProps;
}
