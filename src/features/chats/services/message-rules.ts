import dayjs from 'dayjs';

import type { Attachment, Message } from '@/infrastructure/api/generated/schema';

export const MAX_MESSAGE_LENGTH = 4000;
const EDIT_PERIOD_MINUTES = 15;

export function canEditMessage(message: Message, userId: string): boolean {
  const isRecent = dayjs().diff(message.sentAt, 'minute') < EDIT_PERIOD_MINUTES;
  return message.sender.id === userId && isRecent && !message.isForwarded && !message.reference;
}

export function isPhoto(attachment: Attachment): boolean {
  return attachment.width !== null;
}

export function isReadablePdf(attachment: Attachment): boolean {
  return attachment.pdfProblem === '';
}
