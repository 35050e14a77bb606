// Describes the HTTP API in OpenAPI 3.1, from the routes and their zod schemas.
import { STATUS_CODES } from 'node:http';
import * as shared from '@fobless/shared';
import { z } from 'zod';
import { version } from '../../package.json';
import { getSuccessStatus } from '../routes/defineRoute';
import type { Route } from '../routes/defineRoute';

const SECURITY_BY_AUTHENTICATION = {
  none: [],
  session: [{ session: [] }],
  sessionOrLimitedToken: [{ session: [] }, { limitedToken: [] }],
};

function getComponentUri(name: string): string {
  return `#/components/schemas/${name}`;
}

function getRouteKey({ method, path }: Route): string {
  return `${method} ${path}`;
}

/** Names each object schema that @fobless/shared exports: `carSchema` is `Car`. */
function listNamedSchemas(): [z.ZodType, string][] {
  return Object.entries(shared).flatMap(([exportName, value]) => {
    const name = exportName
      .replace(/Schema$/, '')
      .replace(/^./, letter => letter.toUpperCase());
    return value instanceof z.ZodObject ? [[value, name]] : [];
  });
}

/** Converts the routes' results together, so that a named schema becomes a reference. */
function convertResults(routes: Route[]): {
  resultsByRoute: Map<Route, object>;
  components: Record<string, object>;
} {
  const idsBySchema = new Map([
    ...routes.flatMap<[z.ZodType, string]>(route =>
      route.result ? [[route.result, getRouteKey(route)]] : []
    ),
    ...listNamedSchemas(),
  ]);
  const registry = z.registry<{ id: string }>();
  idsBySchema.forEach((id, schema) => registry.add(schema, { id }));
  const { schemas } = z.toJSONSchema(registry, {
    uri: getComponentUri,
    io: 'input',
  });

  const components: Record<string, object> = {};

  /** Returns the schema or a reference to it, and adds each component that it needs. */
  function resolveSchema(id: string): object {
    const { $schema, $id, ...schema } = schemas[id] ?? {};
    JSON.stringify(schema)
      .match(/(?<=#\/components\/schemas\/)\w+/g)
      ?.forEach(resolveSchema);
    if (id.includes(' ')) {
      return schema;
    }
    components[id] = schema;
    return { $ref: getComponentUri(id) };
  }

  resolveSchema('ErrorResponse');
  const resultsByRoute = new Map<Route, object>();
  for (const route of routes) {
    const id = route.result && idsBySchema.get(route.result);
    if (id) {
      resultsByRoute.set(route, resolveSchema(id));
    }
  }
  return { resultsByRoute, components };
}

function convertInput(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io: 'input' });
  return jsonSchema;
}

function listParameters(
  schema: z.ZodType | undefined,
  location: 'path' | 'query'
): object[] {
  const { properties = {}, required = [] } = schema ? convertInput(schema) : {};
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeJson(schema: object | undefined): object | undefined {
  return schema && { 'application/json': { schema } };
}

function describeOperation(route: Route, result: object | undefined): object {
  const status = getSuccessStatus(route);
  return {
    summary: route.summary,
    security: SECURITY_BY_AUTHENTICATION[route.authentication],
    parameters: [
      ...listParameters(route.params, 'path'),
      ...listParameters(route.query, 'query'),
    ],
    requestBody: route.body && {
      required: true,
      content: describeJson(convertInput(route.body)),
    },
    responses: {
      [status]: {
        description: STATUS_CODES[status],
        content: describeJson(result),
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const { resultsByRoute, components } = convertResults(routes);
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [route.method]: describeOperation(route, resultsByRoute.get(route)),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Fobless', version },
    paths,
    components: {
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer' },
        limitedToken: { type: 'http', scheme: 'bearer' },
      },
      responses: {
        Error: {
          description: 'A refusal or a failure',
          content: describeJson({ $ref: getComponentUri('ErrorResponse') }),
        },
      },
      schemas: components,
    },
  };
}
