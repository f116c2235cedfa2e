/** Serves /openapi.json, generated from the schemas of the routes that are added after it. */
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import type { Api } from './api';

export async function addOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Nearlands', description: 'US parks and public lands, by activity.', version },
    },
    transform: jsonSchemaTransform,
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
