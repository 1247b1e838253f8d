import {EventEmitter} from 'node:events';

/** Stands for the app's socket, with the same event names and no network. */
export class MemorySocket extends EventEmitter {
  connected = false;
  /** What the app has emitted, as [name, payload]. */
  sent = [];

  /** Plays the server. */
  receive(name, payload) {
    super.emit(name, payload);
  }

  connect() {
    this.connected = true;
    this.receive('connect');
    return this;
  }

  disconnect() {
    this.connected = false;
    this.receive('disconnect', 'io client disconnect');
    return this;
  }

  emit(name, payload) {
    this.sent.push([name, payload]);
  }

  async emitWithAck(name, payload) {
    this.emit(name, payload);
    return payload;
  }
}
