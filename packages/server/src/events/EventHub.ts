import { RESOURCE_TYPES } from '@fobless/shared';
import type { AppEvent, ResourceType } from '@fobless/shared';
import type { Context } from '../context';
import type { SignalListener } from '../db/SignalListener';
import type { Signal } from '../db/signals';
import { authenticateToken } from '../services/accounts/sessions';
import { getAlert } from '../services/alerts/feed';
import { getCarStatus, listCarIds } from '../services/cars/readCars';
import { assertCommandVisible } from '../services/commands/readCommands';
import type { EventClient } from './EventClient';

/**
 * Turns signals into events for this process's sockets. Subscriptions only
 * select candidates: each event is loaded by the service function behind the
 * matching HTTP route, which checks the user's access at that moment.
 */
export class EventHub {
  /** A topic is the id of a client's user or of one of that user's cars. */
  private readonly clientsByTopic = new Map<string, Set<EventClient>>();
  private readonly topicsByClient = new Map<EventClient, string[]>();

  constructor(
    private readonly context: Context,
    signals: SignalListener
  ) {
    signals.on('signal', signal => this.handleSignal(signal));
    signals.on('reconnect', () => {
      for (const client of this.topicsByClient.keys()) {
        RESOURCE_TYPES.forEach(resourceType =>
          this.invalidateResource(client, resourceType)
        );
      }
    });
  }

  addClient(client: EventClient): void {
    this.subscribeClient(client, [client.userId]);
    client.webSocket.on('close', () => this.unsubscribeClient(client));
    client.enqueueEvent('ready', async () => {
      await this.refreshClient(client);
      return { type: 'ready' };
    });
  }

  private handleSignal(signal: Signal): void {
    const { context } = this;
    switch (signal.type) {
      case 'statusChanged':
        for (const carId of signal.carIds) {
          this.broadcastEvent(carId, `status ${carId}`, async userId => ({
            type: 'status',
            status: await getCarStatus(context, {
              userId,
              carId,
              now: context.clock.now(),
            }),
          }));
        }
        break;
      case 'commandChanged': {
        const { command } = signal;
        this.broadcastEvent(
          command.carId,
          `command ${command.id} ${command.state}`,
          async userId => {
            await assertCommandVisible(context, userId, command);
            return { type: 'command', command };
          }
        );
        break;
      }
      case 'alertChanged': {
        const { carId, alertId } = signal;
        this.broadcastEvent(carId, `alert ${alertId}`, async userId => ({
          type: 'alert',
          alert: await getAlert(context, userId, alertId),
        }));
        break;
      }
      case 'carResourceChanged':
        this.broadcastInvalidation(signal.carId, signal.resourceType);
        break;
      case 'userResourceChanged':
        this.broadcastInvalidation(signal.userId, signal.resourceType);
        break;
    }
  }

  private broadcastEvent(
    topic: string,
    key: string,
    loadEvent: (userId: string) => Promise<AppEvent>
  ): void {
    this.clientsByTopic
      .get(topic)
      ?.forEach(client =>
        client.enqueueEvent(key, () => loadEvent(client.userId))
      );
  }

  private broadcastInvalidation(
    topic: string,
    resourceType: ResourceType
  ): void {
    this.clientsByTopic
      .get(topic)
      ?.forEach(client => this.invalidateResource(client, resourceType));
  }

  private invalidateResource(
    client: EventClient,
    resourceType: ResourceType
  ): void {
    client.enqueueEvent(`invalidate ${resourceType}`, async () => {
      if (resourceType === 'sessions' || resourceType === 'cars') {
        await this.refreshClient(client);
      }
      return { type: 'invalidate', resourceType };
    });
  }

  /** Checks the client's session again, and subscribes it to the user's current cars. */
  private async refreshClient(client: EventClient): Promise<void> {
    await authenticateToken(this.context, client.token);
    const carIds = await listCarIds(this.context, client.userId);
    if (this.topicsByClient.has(client)) {
      this.unsubscribeClient(client);
      this.subscribeClient(client, [client.userId, ...carIds]);
    }
  }

  private subscribeClient(client: EventClient, topics: string[]): void {
    this.topicsByClient.set(client, topics);
    for (const topic of topics) {
      const clients = this.clientsByTopic.get(topic) ?? new Set();
      this.clientsByTopic.set(topic, clients.add(client));
    }
  }

  private unsubscribeClient(client: EventClient): void {
    for (const topic of this.topicsByClient.get(client) ?? []) {
      const clients = this.clientsByTopic.get(topic);
      clients?.delete(client);
      if (clients?.size === 0) {
        this.clientsByTopic.delete(topic);
      }
    }
    this.topicsByClient.delete(client);
  }
}
