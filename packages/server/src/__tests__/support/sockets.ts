import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { server } from './testServer';

/** Opens a WebSocket that keeps every JSON message it receives, until the test ends. */
export async function openTestSocket(url, options = {}) {
  const webSocket = new WebSocket(url, options);
  const messages = [];
  const consumedMessages = new Set();
  webSocket.on('message', data => messages.push(JSON.parse(data)));
  const closeCode = new Promise(resolve => webSocket.on('close', resolve));
  await once(webSocket, 'open');
  onTestFinished(() => webSocket.terminate());

  function listMessages(type) {
    return messages.filter(message => message.type === type);
  }

  /** Returns the oldest message of `type` that no earlier call returned. */
  async function waitForMessage(type) {
    function findMessage() {
      return listMessages(type).find(message => !consumedMessages.has(message));
    }
    await expect.poll(findMessage, { interval: 2 }).toBeDefined();
    const message = findMessage();
    consumedMessages.add(message);
    return message;
  }

  return {
    webSocket,
    messages,
    listMessages,
    waitForMessage,
    waitForClose: () => closeCode,
    sendMessage: message => webSocket.send(JSON.stringify(message)),
  };
}

/** Connects as `unit` and completes the handshake. The test sends every further message. */
export async function connectTestUnit(
  unit,
  { serverUrl = server.url, ...hello } = {}
) {
  const socket = await openTestSocket(`${serverUrl}/units/connect`, {
    auth: `${unit.serial}:${unit.unitKey}`,
  });
  socket.sendMessage({ type: 'hello', firmware: '1.0.0', ...hello });
  const config = await socket.waitForMessage('config');
  let sequenceNumber = 0;

  /** Sends a record, by default dated now, and waits for its ack. */
  async function storeRecord(status, fields = {}) {
    sequenceNumber += 1;
    const recordedAt = server.clock.now().toISOString();
    socket.sendMessage({
      type: 'record',
      sequenceNumber,
      recordedAt,
      status,
      ...fields,
    });
    return socket.waitForMessage('recordAck');
  }

  /** Waits for the next command, then sends its ack, a record with `status` and its result. */
  async function completeNextCommand({ status = {}, errorCode } = {}) {
    const command = await socket.waitForMessage('command');
    const { commandId } = command;
    socket.sendMessage({ type: 'commandAck', commandId });
    const recordStored = storeRecord(status);
    socket.sendMessage({ type: 'commandResult', commandId, errorCode });
    await recordStored;
    return command;
  }

  return { ...socket, config, storeRecord, completeNextCommand };
}

/** Connects to /events as `user` and waits until it is ready. */
export async function connectTestEvents(user, serverUrl = server.url) {
  const socket = await openTestSocket(`${serverUrl}/events`);
  socket.sendMessage({ type: 'auth', token: user.token });
  await socket.waitForMessage('ready');
  return socket;
}
