import fc from 'fast-check';

import { messageQueued, selectOutbox } from '@/domains/chats/outbox.slice';
import { CHAT_ID } from '@/testing/chat-factories';
import { installFakeApi } from '@/testing/fake-api';
import { FakeChatServer } from '@/testing/fake-chat-server';
import { createSignedInApp } from '@/testing/signed-in-app';

import { conversationApi } from './conversation.service';
import { loadMessagePage, selectWindow } from './conversation.thunks';

const KEY = { chatId: CHAT_ID };

/** The real store and socket client against a fake server, over a network that the steps control. */
class Simulation {
  server = new FakeChatServer();
  typedTexts = [];
  delayedResponses = [];
  handledFrameCounts = new Map();

  async start() {
    const delayResponse = (body) => new Promise((resolve) => this.delayedResponses.push(() => resolve(body)));
    installFakeApi({
      [`GET /chats/${CHAT_ID}/messages`]: ({ query }) => delayResponse(this.server.getPage(query)),
      [`GET /chats/${CHAT_ID}/changes`]: ({ query }) => delayResponse(this.server.getChanges(query)),
    });
    for (let count = 0; count < 8; count += 1) this.server.sendMessage();
    Object.assign(this, await createSignedInApp());
    this.socket.open();
    this.store.dispatch(conversationApi.endpoints.getConversation.initiate(KEY));
  }

  get socket() {
    return this.device.sockets.at(-1);
  }

  get window() {
    return selectWindow(this.store.getState(), KEY);
  }

  typeMessage() {
    const text = `Typed ${this.typedTexts.length}`;
    this.typedTexts.push(text);
    this.store.dispatch(messageQueued({ chatId: CHAT_ID, clientKey: text, text, attachment: null, replyTo: null }));
  }

  handleFrames() {
    const frames = this.socket.sentEvents.slice(this.handledFrameCounts.get(this.socket) ?? 0);
    this.handledFrameCounts.set(this.socket, this.socket.sentEvents.length);
    for (const { payload } of frames.filter(({ type }) => type === 'message.send')) {
      const message = this.server.sendMessage({ clientKey: payload.clientKey, text: payload.text });
      this.server.pendingEvents.push(['message.accepted', message]);
    }
  }

  sendPeerReply(index) {
    this.server.sendMessage({ replyToId: this.server.getMessageId(index) });
  }

  editMessage(index) {
    this.server.changeMessage(index, 'message.edited', { text: `Edit ${this.server.changeSequence}` });
  }

  deleteMessage(index) {
    this.server.changeMessage(index, 'message.deleted', { text: '', deleted: true, replyToId: undefined });
  }

  duplicateEvent(index) {
    const event = this.server.pendingEvents[index % this.server.pendingEvents.length];
    if (event) this.socket.receive(...event);
  }

  loseEvent(index) {
    this.server.pendingEvents.splice(index % this.server.pendingEvents.length, 1);
  }

  deliverEvent(index) {
    this.duplicateEvent(index);
    this.loseEvent(index);
  }

  deliverResponse(index) {
    this.delayedResponses.splice(index % this.delayedResponses.length, 1)[0]?.();
  }

  loadOlderPage() {
    if (this.window?.hasOlder) this.store.dispatch(loadMessagePage(KEY, 'older'));
  }

  reconnect() {
    this.server.pendingEvents = [];
    this.socket.drop();
    this.services.realtime.start();
    this.socket.open();
  }

  /** Reconnects once more over a network that no longer fails, and pages to the start. */
  async synchronizeFully() {
    this.reconnect();
    this.handleFrames();
    while (this.server.pendingEvents.length > 0) this.deliverEvent(0);
    do {
      if (this.delayedResponses.length === 0) this.loadOlderPage();
      this.deliverResponse(0);
      await jest.advanceTimersByTimeAsync(10);
    } while (this.delayedResponses.length > 0 || this.window.hasOlder);
  }
}

const STEP_NAMES = [
  'typeMessage',
  'handleFrames',
  'sendPeerReply',
  'editMessage',
  'deleteMessage',
  'duplicateEvent',
  'loseEvent',
  'deliverEvent',
  'deliverResponse',
  'loadOlderPage',
  'reconnect',
];

async function assertAfterAnySteps(checkOutcome) {
  const steps = fc.array(fc.tuple(fc.constantFrom(...STEP_NAMES), fc.nat(20)), { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(steps, async (chosenSteps) => {
    const simulation = new Simulation();
    await simulation.start();
    for (const [name, index] of chosenSteps) {
      simulation[name](index);
      await jest.advanceTimersByTimeAsync(10);
    }
    await simulation.synchronizeFully();
    jest.clearAllTimers();
    checkOutcome(simulation);
  });
  await fc.assert(property, { seed: 20270110, numRuns: 60 });
}

function describeMessage({ id, text, deleted, replyTo }) {
  return { id, text, deleted, repliedText: replyTo?.text };
}

jest.setTimeout(180_000);
beforeEach(() => jest.useFakeTimers());

test('the conversation ends with the server’s messages, in order, once each', () =>
  assertAfterAnySteps(({ window, server }) => {
    expect(window.results.map(describeMessage)).toEqual(server.listMessages().map(describeMessage));
  }));

test('typed messages reach the server in order, once each', () =>
  assertAfterAnySteps(({ server, typedTexts, store }) => {
    const clientKeys = server.listMessages().map((message) => message.clientKey);
    expect({
      sent: clientKeys.filter((key) => key.startsWith('Typed')),
      queued: selectOutbox(store.getState()),
    }).toEqual({ sent: typedTexts, queued: [] });
  }));
