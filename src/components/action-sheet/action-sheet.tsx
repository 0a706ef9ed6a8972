import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Icon, type IconName } from '@/components/icon/icon';
import { ListRow } from '@/components/list-row/list-row';
import { useThemedStyles } from '@/styles/theme.context';

import { createActionSheetStyles } from './action-sheet.styles';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** A false entry is left out. An action runs once the sheet has closed. */
  actions: (SheetAction | false)[];
  children?: ReactNode;
}

export function ActionSheet({ isOpen, onClose, title, actions, children }: ActionSheetProps) {
  const styles = useThemedStyles(createActionSheetStyles);
  const chosenActionRef = useRef<SheetAction>(null);

  function chooseAction(action: SheetAction) {
    chosenActionRef.current = action;
    onClose();
  }

  function runChosenAction() {
    chosenActionRef.current?.onPress();
    chosenActionRef.current = null;
  }

  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose} onHidden={runChosenAction}>
      {children}
      <View style={styles.actions}>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              titleColor={action.isDestructive ? 'danger' : 'text'}
              leading={<Icon name={action.icon} color={action.isDestructive ? 'danger' : 'primary'} />}
              trailing={null}
              onPress={() => chooseAction(action)}
            />
          ))}
      </View>
    </BottomSheet>
  );
}
