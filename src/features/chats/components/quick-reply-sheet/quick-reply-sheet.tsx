import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Button } from '@/components/button/button';
import { RowGroup } from '@/components/card/card';
import { IconButton } from '@/components/icon-button/icon-button';
import { QueryState } from '@/components/query-state/query-state';
import { Touchable } from '@/components/touchable/touchable';
import { useThemedStyles } from '@/styles/theme.context';

import { QuickReplyForm, type QuickReplyDraft } from './quick-reply-form';
import { createQuickReplySheetStyles } from './quick-reply-sheet.styles';
import { useListQuickRepliesQuery } from '../../services/quick-replies.service';

interface QuickReplyListProps {
  onPick: (text: string) => void;
  onEdit: (draft: QuickReplyDraft) => void;
}

function QuickReplyList({ onPick, onEdit }: QuickReplyListProps) {
  const styles = useThemedStyles(createQuickReplySheetStyles);
  const { t } = useTranslation();

  return (
    <QueryState query={useListQuickRepliesQuery()} skeleton="rows">
      {({ results }) => (
        <>
          {results.length > 0 && (
            <RowGroup>
              {results.map((quickReply) => (
                <View key={quickReply.id} style={styles.row}>
                  <Touchable onPress={() => onPick(quickReply.text)} style={styles.text}>
                    <AppText numberOfLines={3}>{quickReply.text}</AppText>
                  </Touchable>
                  <IconButton
                    icon="pencil-outline"
                    variant="muted"
                    label={t('chats.quickReplies.edit', { text: quickReply.text })}
                    onPress={() => onEdit(quickReply)}
                  />
                </View>
              ))}
            </RowGroup>
          )}
          <Button
            variant="secondary"
            icon="add"
            label={t('chats.quickReplies.add')}
            onPress={() => onEdit({ clientKey: randomUUID(), text: '' })}
          />
        </>
      )}
    </QueryState>
  );
}

interface QuickReplySheetProps {
  isOpen: boolean;
  onClose: () => void;
  onPick: (text: string) => void;
}

export function QuickReplySheet({ isOpen, onClose, onPick }: QuickReplySheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<QuickReplyDraft>();
  // The form unmounts when the sheet closes, so its unsaved text is kept here.
  const [typedText, setTypedText] = useState('');
  const pickedTextRef = useRef<string>(undefined);

  function pickText(text: string) {
    pickedTextRef.current = text;
    onClose();
  }

  function handleHidden() {
    if (pickedTextRef.current) onPick(pickedTextRef.current);
    pickedTextRef.current = undefined;
    if (typedText === draft?.text) setDraft(undefined);
  }

  function openForm(newDraft: QuickReplyDraft) {
    setDraft(newDraft);
    setTypedText(newDraft.text);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('chats.quickReplies.title')}
      description={t('chats.quickReplies.description')}
      onClose={onClose}
      onHidden={handleHidden}
    >
      {draft ? (
        <QuickReplyForm
          draft={draft}
          typedText={typedText}
          onTextChange={setTypedText}
          onDone={() => setDraft(undefined)}
        />
      ) : (
        <QuickReplyList onPick={pickText} onEdit={openForm} />
      )}
    </BottomSheet>
  );
}
