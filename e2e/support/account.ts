import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import WebSocket from 'ws';

import type { Inbox } from './inbox';

export interface Person {
  displayName: string;
  company: string;
  email: string;
}

export const ANA = { displayName: 'Ana Solís', company: 'Solís Roasters', email: 'ana@solis-roasters.example' };
export const MAYA = { displayName: 'Maya Okafor', company: 'Northwind Hotels', email: 'maya@northwind.example' };
export const TOM = { displayName: 'Tom Becker', company: 'Becker Packaging', email: 'tom@becker.example' };
export const NINA = { displayName: 'Nina Petrova', company: 'Harbor Café', email: 'nina@harbor-cafe.example' };
export const LUCA = { displayName: 'Luca Ferri', company: 'Ferri Studio', email: 'luca@ferri.example' };
export const DANIEL = { displayName: 'Daniel Reyes', company: 'Reyes Catering', email: 'daniel@reyes.example' };

/** One signed-in session of a person. Tests arrange their data through it, without the screens. */
export class Account {
  tokens = { userId: '', accessToken: '', refreshToken: '' };

  constructor(
    private readonly apiUrl: string,
    readonly person: Person,
  ) {}

  get id() {
    return this.tokens.userId;
  }

  async signIn(inbox: Inbox) {
    const { email, displayName, company } = this.person;
    const { challengeId } = await this.request('POST', '/auth/code', { email });
    const code = await inbox.waitForCode(email);
    const device = { deviceId: randomUUID(), deviceName: 'iPhone 16', platform: 'ios' };
    const locale = { language: 'en', timeZone: 'America/New_York' };
    this.tokens = await this.request('POST', '/auth/verify', { email, challengeId, code, device, ...locale });
    await this.request('PATCH', '/me', { displayName, company });
    return this;
  }

  /** Sends a Buffer as it is and any other body as JSON. Throws unless the response is a success. */
  async request(method: string, path: string, body?: object) {
    const isFile = Buffer.isBuffer(body);
    const response = await fetch(`${this.apiUrl}${path}`, {
      method,
      headers: {
        'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
        ...(this.id && { Authorization: `Bearer ${this.tokens.accessToken}` }),
      },
      body: isFile ? new Uint8Array(body) : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  upload(fileName: string, content: Buffer, type: 'file' | 'photo' = 'file') {
    return this.request('PUT', `/uploads/${type}s/${randomUUID()}?fileName=${encodeURIComponent(fileName)}`, content);
  }

  async openChatWith(peer: Account): Promise<string> {
    return (await this.request('POST', '/chats/direct', { userId: peer.id })).id;
  }

  /** Sends the messages in order over one socket, and returns them as the server stored them. */
  async sendMessages(chatId: string, ...messages: (string | object)[]) {
    const headers = { Authorization: `Bearer ${this.tokens.accessToken}` };
    const socket = new WebSocket(`${this.apiUrl.replace('http', 'ws')}/socket`, { headers });
    await once(socket, 'open');

    const acceptedMessages: { id: string; sequence: number }[] = [];
    await new Promise<void>((resolve, reject) => {
      socket.on('message', (frame) => {
        const { type, payload } = JSON.parse(String(frame));
        if (type === 'frame.rejected') reject(new Error(`message.send was rejected: ${frame}`));
        if (type === 'message.accepted' && acceptedMessages.push(payload) === messages.length) resolve();
      });
      for (const message of messages) {
        const fields = typeof message === 'string' ? { text: message } : { text: '', ...message };
        socket.send(JSON.stringify({ type: 'message.send', payload: { chatId, clientKey: randomUUID(), ...fields } }));
      }
    }).finally(() => socket.close());
    return acceptedMessages;
  }
}
