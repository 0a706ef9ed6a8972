import { memo } from 'react';

import { UserAvatar } from '@/domains/users/components/user-avatar/user-avatar';
import { getUserName } from '@/domains/users/user-names';
import type { Message } from '@/infrastructure/api/generated/schema';

import { MessageRowFrame } from './message-row-frame';
import { TimelineLabel } from './timeline-label';
import { describeGroupEvent, describeOrderUpdate } from '../../services/message-descriptions';
import { isReadablePdf } from '../../services/message-rules';
import { MessageAttachment } from '../message-attachment/message-attachment';
import { RequestSignatureButton } from '../message-attachment/request-signature-button';
import { DeletedMessageBubble, MessageBubble } from '../message-bubble/message-bubble';
import { ReferenceCard } from '../reference-card/reference-card';

interface SentMessageRowProps {
  message: Message;
  userId: string;
  isInGroup: boolean;
  canWrite: boolean;
  startsRun: boolean;
  isSuperseded: boolean;
  isRead: boolean;
  isMarked: boolean;
  onOpenMenu: (message: Message) => void;
  onPressReply: (sequence: number) => void;
}

export const SentMessageRow = memo(function SentMessageRow({
  message,
  userId,
  isInGroup,
  canWrite,
  startsRun,
  isSuperseded,
  isRead,
  isMarked,
  onOpenMenu,
  onPressReply,
}: SentMessageRowProps) {
  if (message.eventType !== '') return <TimelineLabel text={describeGroupEvent(message, userId)} />;
  if (isSuperseded) return <TimelineLabel text={describeOrderUpdate(message, userId)} />;

  const { sender, attachment, reference } = message;
  const isOwn = sender.id === userId;
  const showsSender = isInGroup && !isOwn;
  const ownStatus = isRead ? 'read' : 'sent';

  function renderContent() {
    if (message.deleted) return <DeletedMessageBubble />;
    if (reference) return <ReferenceCard reference={reference} />;
    return (
      <MessageBubble
        text={message.text}
        time={message.sentAt}
        deliveryStatus={isOwn ? ownStatus : undefined}
        senderName={showsSender && startsRun ? getUserName(sender) : undefined}
        isEdited={message.editedAt !== null}
        isForwarded={message.isForwarded}
        replyTo={message.replyTo}
        onPressReply={onPressReply}
        action={
          canWrite &&
          attachment &&
          isReadablePdf(attachment) && <RequestSignatureButton attachmentId={attachment.id} chatId={message.chatId} />
        }
        // The key keeps a recycled row from inheriting another file's download.
        attachment={attachment && <MessageAttachment key={attachment.id} attachment={attachment} isOnFill={isOwn} />}
      />
    );
  }

  return (
    <MessageRowFrame
      isOwn={isOwn}
      startsRun={startsRun}
      isMarked={isMarked}
      leading={showsSender ? startsRun && <UserAvatar user={sender} size={30} /> : undefined}
      onOpenMenu={message.deleted ? undefined : () => onOpenMenu(message)}
    >
      {renderContent()}
    </MessageRowFrame>
  );
});
