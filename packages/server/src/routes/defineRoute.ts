// A route is data: its schemas validate requests and also describe the API.
import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context';
import { parseInput } from '../helpers/ApiError';
import { authenticateRequest } from '../middleware/authenticate';
import type { CarScope } from '../services/access/accessControl';
import type { ActiveSession } from '../services/accounts/sessionQueries';
import { assertFullSession } from '../services/accounts/sessions';

interface RouteDescription<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The JSON response. It types the handler, and is not checked at run time. */
  result?: z.ZodType<Result>;
  /** The default is 200 with a `result` and 204 without. */
  status?: number;
}

interface PublicRequest<Params, Query, Body> {
  context: Context;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  /** A handler that sends something other than JSON writes it here. */
  response: Response;
}

interface SessionRequest<Params, Query, Body> extends PublicRequest<
  Params,
  Query,
  Body
> {
  session: ActiveSession;
  userId: string;
  /** Returns the scope of this user acting on `carId` now. */
  getScope: (carId: string) => CarScope;
}

export interface Route extends RouteDescription {
  authentication: 'none' | 'session' | 'sessionOrLimitedToken';
  handleRequest: (
    context: Context,
    request: Request,
    response: Response
  ) => Promise<unknown>;
}

export function getSuccessStatus({ status, result }: Route): number {
  return status ?? (result ? 200 : 204);
}

function parseRequest<Params, Query, Body>(
  { params, query, body }: RouteDescription<Params, Query, Body>,
  request: Request
): { params: Params; query: Query; body: Body } {
  // A part without a schema has the type `unknown`, so the casts hold.
  return {
    params: (params && parseInput(params, request.params)) as Params,
    query: (query && parseInput(query, request.query)) as Query,
    body: (body && parseInput(body, request.body ?? {})) as Body,
  };
}

/** Defines a route that needs a session. A limited token is refused unless `allowsLimitedToken`. */
export function defineRoute<Params, Query, Body, Result = void>(
  route: RouteDescription<Params, Query, Body, Result> & {
    allowsLimitedToken?: boolean;
    handle: (
      request: SessionRequest<Params, Query, Body>
    ) => Promise<NoInfer<Result>>;
  }
): Route {
  return {
    ...route,
    authentication: route.allowsLimitedToken
      ? 'sessionOrLimitedToken'
      : 'session',
    async handleRequest(context, request, response) {
      const session = await authenticateRequest(context, request);
      if (!route.allowsLimitedToken) {
        assertFullSession(session);
      }
      const { userId } = session;
      return route.handle({
        ...parseRequest(route, request),
        context,
        request,
        response,
        session,
        userId,
        getScope: carId => ({ userId, carId, now: context.clock.now() }),
      });
    },
  };
}

/** Defines a route that anyone may call. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  route: RouteDescription<Params, Query, Body, Result> & {
    handle: (
      request: PublicRequest<Params, Query, Body>
    ) => NoInfer<Result> | Promise<NoInfer<Result>>;
  }
): Route {
  return {
    ...route,
    authentication: 'none',
    handleRequest: async (context, request, response) =>
      route.handle({
        ...parseRequest(route, request),
        context,
        request,
        response,
      }),
  };
}
