import { Icon } from '@/components/icon/icon';
import { ListRow } from '@/components/list-row/list-row';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function RadioIcon({ isChecked }: { isChecked: boolean }) {
  return isChecked ? <Icon name="checkmark-circle" /> : <Icon name="ellipse-outline" color="mutedText" />;
}

export function RadioRow({ isChecked, ...rowProps }: RadioRowProps) {
  return (
    <ListRow {...rowProps} selection={{ role: 'radio', isChecked }} trailing={<RadioIcon isChecked={isChecked} />} />
  );
}
