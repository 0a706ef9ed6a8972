import type { ReactNode } from 'react';

import { Icon } from '@/components/icon/icon';
import { ListRow } from '@/components/list-row/list-row';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One of a filter's mutually exclusive values. */
export function OptionRow({ isSelected, ...rowProps }: OptionRowProps) {
  return (
    <ListRow
      {...rowProps}
      selection={{ role: 'radio', isChecked: isSelected }}
      trailing={isSelected ? <Icon name="checkmark" /> : null}
    />
  );
}
