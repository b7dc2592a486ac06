import {z} from 'zod';
import {refusalSchema} from '../../models/refusals';
import type {Route} from '../../models/route';

type Json = Record<string, unknown>;

function describe(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return {...z.toJSONSchema(schema, {io}), $schema: undefined};
}

function content(mediaType: string, schema: Json): Json {
  return {content: {[mediaType]: {schema}}};
}

function parametersOf({path, query}: Route): Json[] {
  const {properties = {}, required = []} = query ? describe(query, 'input') : {};
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: {type: 'string'},
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function operationOf(contract: Route): Json {
  const {summary, access, upload, answer, download} = contract;
  const body = upload ? z.object({file: z.file()}) : contract.body;
  return {
    summary,
    tags: [access],
    security:
      access === 'guest' ? [] : [{[access === 'partner' ? 'signature' : 'accessToken']: []}],
    parameters: parametersOf(contract),
    requestBody:
      body && content(upload ? 'multipart/form-data' : 'application/json', describe(body, 'input')),
    responses: {
      200: {
        description: 'The answer',
        ...content(download ?? 'application/json', describe(answer, 'output')),
      },
      default: {
        description: 'A refusal, worded in the Accept-Language',
        ...content('application/json', {$ref: '#/components/schemas/Refusal'}),
      },
    },
  };
}

export function openApiOf(contracts: Route[]): Json {
  const paths: Record<string, Json> = {};
  for (const contract of contracts) {
    const path = contract.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {...paths[path], [contract.method.toLowerCase()]: operationOf(contract)};
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Tận Xưởng', version: '1'},
    paths,
    components: {
      schemas: {Refusal: describe(refusalSchema, 'output')},
      securitySchemes: {
        accessToken: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'},
        signature: {type: 'apiKey', in: 'header', name: 'X-Signature'},
      },
    },
  };
}
