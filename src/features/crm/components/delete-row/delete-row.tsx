import { ActivityIndicator } from 'react-native';

import { RowGroup } from '@/components/card/card';
import { Icon } from '@/components/icon/icon';
import { ListRow } from '@/components/list-row/list-row';

export function DeleteRow({ label, isLoading, onPress }: { label: string; isLoading?: boolean; onPress: () => void }) {
  return (
    <RowGroup>
      <ListRow
        title={label}
        titleColor="danger"
        leading={<Icon name="trash-outline" color="danger" />}
        trailing={isLoading ? <ActivityIndicator aria-hidden /> : null}
        onPress={onPress}
      />
    </RowGroup>
  );
}
