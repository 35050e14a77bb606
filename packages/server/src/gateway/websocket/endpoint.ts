// The WebSocket at /units/connect, which authenticates a unit before the upgrade.
import { MAX_UNIT_MESSAGE_BYTES } from '@fobless/shared';
import parseBasicAuth from 'basic-auth';
import type { Context } from '../../context';
import {
  createWebSocketAcceptor,
  rejectUpgrade,
} from '../../helpers/webSockets';
import type {
  UpgradeRequest,
  WebSocketEndpoint,
} from '../../helpers/webSockets';
import { createUnitAuthenticator } from '../../services/units/authentication';
import type { UnitGateway } from '../UnitGateway';
import { WebSocketTransport } from './WebSocketTransport';

export function createUnitEndpoint(
  context: Context,
  gateway: UnitGateway,
  pingIntervalMs: number
): WebSocketEndpoint {
  const acceptor = createWebSocketAcceptor(
    MAX_UNIT_MESSAGE_BYTES,
    pingIntervalMs
  );
  const authenticateUnit = createUnitAuthenticator(context);

  async function acceptUnit(upgrade: UpgradeRequest): Promise<void> {
    const credentials = parseBasicAuth(upgrade.request);
    const unitId =
      credentials &&
      (await authenticateUnit(credentials.name, credentials.pass));
    if (unitId) {
      acceptor.accept(
        upgrade,
        webSocket => new WebSocketTransport(webSocket, gateway, unitId)
      );
    } else {
      rejectUpgrade(upgrade.socket, 401);
    }
  }

  return {
    handleUpgrade(upgrade) {
      acceptUnit(upgrade).catch((error: unknown) => {
        context.logger.error({ err: error }, 'Failed to authenticate a unit');
        rejectUpgrade(upgrade.socket, 503);
      });
    },
    close: () => acceptor.close(),
  };
}
