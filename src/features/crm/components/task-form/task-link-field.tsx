import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Button } from '@/components/button/button';
import { PressableField } from '@/components/field/field';
import { ScreenToolbar } from '@/components/screen/screen';
import { SegmentedControl } from '@/components/segmented-control/segmented-control';

import type { TaskLink } from '../../form-schemas';
import { getTaskLinkName } from '../../task-schedule';
import { ClientPicker } from '../client-picker/client-picker';
import { DealPicker } from '../deal-picker/deal-picker';

const NO_LINK: TaskLink = { client: null, deal: null };
const LINK_TYPES = ['clients', 'deals'] as const;

export function TaskLinkField({ value, onChange }: { value: TaskLink; onChange: (link: TaskLink) => void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [linkType, setLinkType] = useState<(typeof LINK_TYPES)[number]>(value.deal ? 'deals' : 'clients');
  const linkName = getTaskLinkName(value);

  function chooseLink(link: Partial<TaskLink>) {
    onChange({ ...NO_LINK, ...link });
    setIsOpen(false);
  }

  return (
    <>
      <PressableField
        label={t('crm.fields.link')}
        valueText={linkName}
        placeholder={t('crm.tasks.noLink')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} isScrollable={false} title={t('crm.fields.link')} onClose={() => setIsOpen(false)}>
        <ScreenToolbar>
          <SegmentedControl
            options={LINK_TYPES.map((type) => ({ value: type, label: t(`crm.${type}.title`) }))}
            value={linkType}
            onChange={setLinkType}
          />
        </ScreenToolbar>
        {linkType === 'clients' ? (
          <ClientPicker onPick={({ id, name }) => chooseLink({ client: { id, name } })} />
        ) : (
          <DealPicker onPick={({ id, title }) => chooseLink({ deal: { id, title } })} />
        )}
        {linkName !== undefined && (
          <ScreenToolbar>
            <Button variant="secondary" label={t('crm.tasks.removeLink')} onPress={() => chooseLink(NO_LINK)} />
          </ScreenToolbar>
        )}
      </BottomSheet>
    </>
  );
}
