import { EventEmitter } from 'node:events';

/** The part of a socket.io client that the app uses. It connects at once. */
export class FakeSocket extends EventEmitter {
  connected = false;
  readonly active = true;

  connect(): void {
    this.connected = true;
    this.emit('connect');
  }

  disconnect(): void {
    this.connected = false;
    this.emit('disconnect');
  }
}
