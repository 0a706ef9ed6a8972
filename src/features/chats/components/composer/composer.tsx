import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { ActionSheet } from '@/components/action-sheet/action-sheet';
import { AppText } from '@/components/app-text/app-text';
import { DiscardGuard } from '@/components/discard-guard/discard-guard';
import { IconButton } from '@/components/icon-button/icon-button';
import { formatNumber } from '@/infrastructure/i18n/formatters';
import { MAX_FONT_SCALES } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createComposerStyles } from './composer.styles';
import { PendingAttachments } from './pending-attachments';
import { type ComposerOptions, useComposer } from '../../hooks/use-composer.hook';
import { MAX_MESSAGE_LENGTH } from '../../services/message-rules';
import { QuickReplySheet } from '../quick-reply-sheet/quick-reply-sheet';
import { ReplyPreview } from '../reply-preview/reply-preview';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;

function CharacterCounter({ characterCount }: { characterCount: number }) {
  const { t } = useTranslation();
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  const values = { length: formatNumber(characterCount), maxLength: formatNumber(MAX_MESSAGE_LENGTH) };

  return (
    <AppText variant="caption" color={isTooLong ? 'danger' : 'mutedText'} align="right">
      {t(isTooLong ? 'chats.composer.tooLong' : 'chats.composer.counter', values)}
    </AppText>
  );
}

export function Composer(options: ComposerOptions) {
  const styles = useThemedStyles(createComposerStyles);
  const { colors, colorScheme } = useTheme();
  const { t } = useTranslation();
  const composer = useComposer(options);
  const inputRef = useRef<TextInput>(null);
  const [openSheet, setOpenSheet] = useState<'attach' | 'quickReplies'>();
  const { subject, onClearSubject } = options;

  useEffect(() => {
    if (subject) inputRef.current?.focus();
  }, [subject]);

  function insertQuickReply(text: string) {
    composer.changeText([composer.text.trimEnd(), text].filter(Boolean).join(' '));
    inputRef.current?.focus();
  }

  return (
    <View style={styles.composer}>
      {subject && (
        <View style={styles.subject}>
          <ReplyPreview
            message={subject.message}
            title={composer.isEditing ? t('chats.composer.editing') : undefined}
            style={styles.fill}
          />
          <IconButton icon="close" variant="muted" label={t('common.cancel')} onPress={onClearSubject} />
        </View>
      )}
      <PendingAttachments attachments={composer.attachments} onRemove={composer.removeAttachment} />
      {composer.characterCount >= COUNTER_THRESHOLD && <CharacterCounter characterCount={composer.characterCount} />}
      <View style={styles.inputRow}>
        <IconButton
          icon="add"
          variant="tinted"
          label={t('chats.composer.attach')}
          isDisabled={composer.isEditing}
          onPress={() => setOpenSheet('attach')}
        />
        <TextInput
          ref={inputRef}
          aria-label={t('chats.composer.message')}
          placeholder={t(composer.attachments.length > 0 ? 'chats.composer.caption' : 'chats.composer.message')}
          placeholderTextColor={colors.mutedText}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALES.content}
          multiline
          value={composer.text}
          onChangeText={composer.changeText}
          style={styles.input}
        />
        <IconButton
          icon={composer.isEditing ? 'checkmark' : 'arrow-up'}
          variant="filled"
          label={t(composer.isEditing ? 'common.save' : 'common.send')}
          isDisabled={!composer.canSubmit}
          onPress={composer.submit}
        />
      </View>
      <DiscardGuard hasUnsavedChanges={composer.hasUnsavedChanges} />
      <ActionSheet
        isOpen={openSheet === 'attach'}
        onClose={() => setOpenSheet(undefined)}
        actions={[
          {
            label: t('chats.composer.photos'),
            icon: 'image-outline',
            onPress: () => composer.pickAttachments('photo'),
          },
          {
            label: t('chats.composer.file'),
            description: t('chats.composer.fileDescription'),
            icon: 'document-attach-outline',
            onPress: () => composer.pickAttachments('file'),
          },
          { label: t('chats.quickReplies.title'), icon: 'flash-outline', onPress: () => setOpenSheet('quickReplies') },
        ]}
      />
      <QuickReplySheet
        isOpen={openSheet === 'quickReplies'}
        onClose={() => setOpenSheet(undefined)}
        onPick={insertQuickReply}
      />
    </View>
  );
}
