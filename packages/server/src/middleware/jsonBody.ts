import express from 'express';
import type { NextFunction, Request, RequestHandler, Response } from 'express';
import { ApiError } from '../helpers/ApiError';

const MAX_BODY_BYTES = 100 * 1024;

export function createBodyTooLargeError(): ApiError {
  return new ApiError(
    'bodyTooLarge',
    `The request body exceeds ${MAX_BODY_BYTES} bytes`
  );
}

/**
 * express.json reads an oversized body to its end before it refuses it. That is
 * needed only where closing the connection would discard the refusal.
 */
function rejectOversizedBody(
  request: Request,
  response: Response,
  next: NextFunction
): void {
  const isTooLarge = Number(request.get('content-length')) > MAX_BODY_BYTES;
  if (isTooLarge && response.shouldKeepAlive) {
    throw createBodyTooLargeError();
  }
  next();
}

/** express.json skips such a body, and a PATCH would then succeed without its changes. */
function rejectNonJsonBody(
  request: Request,
  _response: Response,
  next: NextFunction
): void {
  if (request.is('json') === false && request.get('content-length') !== '0') {
    throw new ApiError(
      'invalidInput',
      `Content-Type (${request.get('content-type') ?? 'missing'}) must be application/json`
    );
  }
  next();
}

export function createJsonBodyParser(): RequestHandler[] {
  return [
    rejectOversizedBody,
    rejectNonJsonBody,
    express.json({ limit: MAX_BODY_BYTES }),
  ];
}
