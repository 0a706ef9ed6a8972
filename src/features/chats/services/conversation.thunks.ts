import { messageDequeued, repliedMessageDeleted, selectOutbox } from '@/domains/chats/outbox.slice';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import type { Message, MessagePage } from '@/infrastructure/api/generated/schema';
import type { AppThunk, RootState } from '@/infrastructure/store/store.types';

import { applyChanges, applyMessage, applyPage, getBoundarySequence, type PageDirection } from './conversation-window';
import { conversationApi, type ConversationKey } from './conversation.service';
import { draftChanged } from './drafts.slice';

const { getConversation, fetchMessagePage, fetchMessageChanges } = conversationApi.endpoints;
const UNTRACKED = { track: false };
const EMPTY_WINDOW: MessagePage = { results: [], hasOlder: false, hasNewer: false, changeSequence: 0 };

export function selectWindow(state: RootState, key: ConversationKey): MessagePage | undefined {
  return getConversation.select(key)(state).data;
}

export function selectConversationKeys(state: RootState, chatId?: string): ConversationKey[] {
  const keys = conversationApi.util.selectCachedArgsForQuery(state, 'getConversation');
  return keys.filter((key) => chatId === undefined || key.chatId === chatId);
}

function updateWindow(key: ConversationKey, update: (window: MessagePage) => MessagePage): AppThunk {
  return (dispatch, getState) => {
    const window = selectWindow(getState(), key);
    if (window)
      dispatch(
        conversationApi.util.patchQueryData('getConversation', key, [
          { op: 'replace', path: [], value: update(window) },
        ]),
      );
  };
}

function reloadConversation(key: ConversationKey): AppThunk {
  return (dispatch) => void dispatch(getConversation.initiate(key, { subscribe: false, forceRefetch: true }));
}

/** Erases the messages of a chat that the user has lost access to, and its unsent ones, which no screen can show. */
export function eraseConversation(chatId: string): AppThunk {
  return (dispatch, getState) => {
    for (const key of selectConversationKeys(getState(), chatId)) dispatch(updateWindow(key, () => EMPTY_WINDOW));
    for (const message of selectOutbox(getState())) {
      if (message.chatId === chatId) dispatch(messageDequeued(message.clientKey));
    }
    dispatch(draftChanged({ chatId, text: '' }));
  };
}

/** Applies what the window has missed. After a failure, the next event, reconnect or visit tries again. */
export function catchUpConversation(key: ConversationKey): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const after = selectWindow(getState(), key)?.changeSequence;
    if (after === undefined) return;

    const { data: changes, error } = await dispatch(
      fetchMessageChanges.initiate({ chatId: key.chatId, after }, UNTRACKED),
    );
    if (hasErrorCode(error, 'not_found')) dispatch(eraseConversation(key.chatId));
    else if (changes?.requiresReload) dispatch(reloadConversation(key));
    else if (changes) dispatch(updateWindow(key, (window) => applyChanges(window, changes, after)));
  };
}

export function receiveMessage(message: Message): AppThunk {
  return (dispatch, getState) => {
    if (message.deleted) dispatch(repliedMessageDeleted(message));
    for (const key of selectConversationKeys(getState(), message.chatId)) {
      dispatch(updateWindow(key, (window) => applyMessage(window, message)));
      const hasGap = (selectWindow(getState(), key)?.changeSequence ?? Infinity) < message.changeSequence;
      if (hasGap) void dispatch(catchUpConversation(key));
    }
  };
}

export function loadMessagePage(key: ConversationKey, direction: PageDirection): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    function getBoundary(): number | undefined {
      return getBoundarySequence(selectWindow(getState(), key) ?? EMPTY_WINDOW, direction);
    }

    const boundary = getBoundary();
    const query = direction === 'older' ? { before: boundary } : { after: boundary };
    const page = await dispatch(fetchMessagePage.initiate({ chatId: key.chatId, ...query }, UNTRACKED)).unwrap();
    // A reload may have replaced the window meanwhile.
    if (getBoundary() !== boundary) return;

    dispatch(updateWindow(key, (window) => applyPage(window, page, direction)));
    // A change that arrived during the request was outside the window, and may be missing from the page.
    void dispatch(catchUpConversation(key));
  };
}
