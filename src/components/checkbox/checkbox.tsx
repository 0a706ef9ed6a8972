import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import { useThemedStyles } from '@/styles/theme.context';

import { createCheckboxStyles } from './checkbox.styles';

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({ label, description, isChecked, onChange, isDisabled }: CheckboxProps) {
  const styles = useThemedStyles(createCheckboxStyles);

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={24} color={isChecked ? 'primary' : 'mutedText'} />
      <View style={styles.text}>
        <AppText variant="title" color={isDisabled ? 'mutedText' : 'text'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="secondary" color="mutedText">
            {description}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}
