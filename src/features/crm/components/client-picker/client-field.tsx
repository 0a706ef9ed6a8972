import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { PressableField } from '@/components/field/field';
import type { TaskClient } from '@/infrastructure/api/generated/schema';

import { ClientPicker } from './client-picker';

interface ClientFieldProps {
  value: TaskClient | null;
  onChange: (client: TaskClient) => void;
  errorMessage?: string;
}

export function ClientField({ value, onChange, errorMessage }: ClientFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PressableField
        label={t('crm.clients.one')}
        valueText={value?.name}
        placeholder={t('crm.clients.choose')}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        isScrollable={false}
        title={t('crm.clients.choose')}
        onClose={() => setIsOpen(false)}
      >
        <ClientPicker
          onPick={({ id, name }) => {
            onChange({ id, name });
            setIsOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}
