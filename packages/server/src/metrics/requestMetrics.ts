import type { RequestListener } from 'node:http';
import { z } from 'zod';
import type { Metrics } from './Metrics';

/** What Express adds to a request that has matched a route. */
const routedRequestSchema = z.object({ route: z.object({ path: z.string() }) });

/** Labels a request with its route's pattern, because its path can hold ids. */
export function createRequestObserver(metrics: Metrics): RequestListener {
  return (request, response) => {
    const stopTimer = metrics.httpRequestDuration.startTimer();
    response.on('finish', () => {
      const { data: routedRequest } = routedRequestSchema.safeParse(request);
      stopTimer({
        method: request.method,
        route: routedRequest?.route.path ?? 'other',
        status: response.statusCode,
      });
    });
  };
}
