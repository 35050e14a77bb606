// Stands in for the push service between the outbox and FakePushChannel.
import express from 'express';
import type { Router } from 'express';
import type { Outbox } from '../server/Outbox';

/** `POST /:deviceToken` returns each push to that token once. */
export function createPushApi(outbox: Outbox): Router {
  const deliveredCountsByToken = new Map<string, number>();
  return express.Router().post('/:deviceToken', (request, response) => {
    const { deviceToken } = request.params;
    const messages = outbox.listMessages('push', deviceToken);
    const newMessages = messages.slice(deliveredCountsByToken.get(deviceToken));
    deliveredCountsByToken.set(deviceToken, messages.length);
    response.json(newMessages.map(message => message.payload));
  });
}
