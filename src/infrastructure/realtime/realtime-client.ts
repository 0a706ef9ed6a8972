import type { ClientEvent, ServerEvent } from '../api/generated/schema';
import type { DeviceAdapters } from '../device/device-adapters.types';
import type { TokenManager } from '../session/token-manager';

const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const FIRST_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
const NOT_AUTHENTICATED_CLOSE_CODE = 4401;

/** `unreachable` lasts from a failed attempt until the next successful one. */
export type SocketStatus = 'stopped' | 'connecting' | 'connected' | 'unreachable';

interface RealtimeClientOptions {
  url: string;
  openSocket: DeviceAdapters['openSocket'];
  tokens: TokenManager;
  onEvent: (event: ServerEvent) => void;
  onStatusChange: (status: SocketStatus) => void;
}

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Keeps one WebSocket open between `start` and `stop`, and detects a connection that died silently. */
export class RealtimeClient {
  private socket: WebSocket | null = null;
  private status: SocketStatus = 'stopped';
  private failureCount = 0;
  private heartbeatTimer: Timer;
  private responseTimer: Timer;
  private reconnectTimer: Timer;

  constructor(private readonly options: RealtimeClientOptions) {}

  /** Connects now, even during a backoff delay. */
  start(): void {
    if (this.socket) return;
    if (this.status === 'stopped') this.setStatus('connecting');
    this.connect();
  }

  stop(): void {
    this.disconnect();
    this.failureCount = 0;
    this.setStatus('stopped');
  }

  /** Drops the event unless connected. A caller that needs delivery sends it again after a reconnect. */
  send(event: ClientEvent): void {
    if (this.status === 'connected') this.sendFrame(event);
  }

  private connect(): void {
    this.disconnect();
    const socket = this.options.openSocket(this.options.url, this.options.tokens.accessToken ?? '');
    // The server accepts every handshake and then closes on a bad token, so the first reply proves the connection.
    socket.onopen = () => this.sendPing();
    socket.onmessage = (message) => this.handleEvent(JSON.parse(message.data));
    socket.onclose = (event) => void this.handleClose(event.code);
    this.socket = socket;
    this.startResponseTimer();
  }

  private disconnect(): void {
    [this.heartbeatTimer, this.responseTimer, this.reconnectTimer].forEach((timer) => clearTimeout(timer));
    this.responseTimer = undefined;
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private sendPing(): void {
    this.sendFrame({ type: 'ping', payload: {} });
  }

  private sendFrame(event: ClientEvent): void {
    this.socket?.send(JSON.stringify(event));
    this.startResponseTimer();
  }

  private startResponseTimer(): void {
    this.responseTimer ??= setTimeout(() => void this.handleClose(), RESPONSE_TIMEOUT_MS);
  }

  private handleEvent(event: ServerEvent): void {
    clearTimeout(this.responseTimer);
    clearTimeout(this.heartbeatTimer);
    this.responseTimer = undefined;
    this.heartbeatTimer = setTimeout(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
    this.failureCount = 0;
    this.setStatus('connected');
    this.options.onEvent(event);
  }

  private async handleClose(closeCode?: number): Promise<void> {
    const isTokenRefused = closeCode === NOT_AUTHENTICATED_CLOSE_CODE;
    const isRoutineReconnect = this.failureCount === 0 && (this.status === 'connected' || isTokenRefused);
    this.disconnect();
    this.setStatus(isRoutineReconnect ? 'connecting' : 'unreachable');

    if (isTokenRefused) await this.options.tokens.refresh();
    if (this.status === 'stopped' || this.socket) return;

    const maxDelay = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    // Jitter spreads the reconnects that follow a server restart.
    this.reconnectTimer = setTimeout(() => this.connect(), maxDelay * (0.5 + Math.random() / 2));
  }

  private setStatus(status: SocketStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.options.onStatusChange(status);
  }
}
