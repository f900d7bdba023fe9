import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { extname } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { AppError, toFailure } from '../../src/domain/errors/AppError';
import type { Faults } from '../../test/fakes/faults';
import { runFileOperation } from '../../test/fakes/nodeFileSystem';
import { createNodeServices, type NodeServices } from '../../test/fakes/nodeServices';
import { CANVASKIT_PATH, PREVIEW_PATH } from '../protocol';
import { createConnection, type Connection } from './connection';
import { getDataDirectory } from './dataDirectory';
import { isTrustedRequest } from './isTrustedRequest';

const ROUTE = new RegExp(`^${PREVIEW_PATH}/([^/]+)/(events|calls|files)/(.+)$`);
const CONTENT_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.wasm': 'application/wasm',
};

const servicesByStorageId = new Map<string, NodeServices>();
const connections = new Map<string, Connection>();

function getServices(storageId: string): NodeServices {
  const services = servicesByStorageId.get(storageId) ?? createNodeServices(getDataDirectory(storageId));
  servicesByStorageId.set(storageId, services);
  return services;
}

function openEventStream(services: NodeServices, connectionId: string, response: ServerResponse): void {
  const { cameraSensor, cloudDirectory, database, engine, fileSystem, zipArchiver } = services;
  const faults = { setFaults: (values: Faults) => Object.assign(services.faults, values) };
  const connection = createConnection(
    { cameraSensor, cloudDirectory, database, engine, faults, fileSystem, zipArchiver },
    (event) => response.write(`data: ${JSON.stringify(event)}\n\n`),
  );
  connections.set(connectionId, connection);
  response.on('close', () => {
    connections.delete(connectionId);
    connection.close();
    services.closeDatabase();
  });
  response
    .writeHead(200, { 'Content-Type': 'text/event-stream', 'Cache-Control': 'no-store' })
    .flushHeaders();
}

async function receiveCall(
  connectionId: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const headers = { 'Content-Type': request.headers['content-type'] ?? '' };
  // React Native's global types declare a reduced FormData.
  const form = (await new Response(await buffer(request), { headers }).formData()) as unknown as FormData;
  // A page that is unloading can post after its event stream has closed; such a call is dropped.
  await connections.get(connectionId)?.receiveRequest(form);
  response.writeHead(200).end();
}

async function sendFile(absolutePath: string, response: ServerResponse): Promise<void> {
  const bytes = await runFileOperation('readFailed', () => readFile(absolutePath));
  const contentType = CONTENT_TYPES[extname(absolutePath)] ?? 'application/octet-stream';
  response.writeHead(200, { 'Content-Type': contentType, 'Cache-Control': 'no-store' }).end(bytes);
}

async function routeRequest(
  pathname: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (pathname === CANVASKIT_PATH) {
    return sendFile(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), response);
  }
  const [, storageId = '', route, parameter = ''] = ROUTE.exec(pathname) ?? [];
  switch (route) {
    case 'events':
      // A launch after the data directory was deleted is a fresh install.
      if (!existsSync(getDataDirectory(storageId))) servicesByStorageId.delete(storageId);
      return openEventStream(getServices(storageId), parameter, response);
    case 'calls':
      return receiveCall(parameter, request, response);
    case 'files':
      return sendFile(getServices(storageId).resolvePath(decodeURIComponent(parameter)), response);
    default:
      throw new AppError('invalidArgument', `No route matches "${pathname}"`);
  }
}

/** Runs before Metro's own middleware, so the trust check also covers the bundle and its source maps. */
export function handlePreviewRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  const [pathname = ''] = (request.url ?? '').split('?');
  if (!isTrustedRequest(request.headers)) {
    response.writeHead(403).end('The preview accepts only same-origin requests to localhost');
  } else if (pathname === CANVASKIT_PATH || pathname.startsWith(`${PREVIEW_PATH}/`)) {
    routeRequest(pathname, request, response).catch((error) => {
      const { code, message } = toFailure(error);
      response.writeHead(code === 'fileMissing' ? 404 : 400, { 'Content-Type': 'text/plain' }).end(message);
    });
  } else {
    next();
  }
}
