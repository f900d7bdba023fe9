import type { IncomingHttpHeaders } from 'node:http';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** False for a request made by another site's page, directly or by pointing its own host name at loopback. */
export function isTrustedRequest(headers: IncomingHttpHeaders): boolean {
  const { host = '', origin = `http://${host}` } = headers;
  const isFromOtherSite = ['cross-site', 'same-site'].includes(headers['sec-fetch-site'] ?? '');
  const isPageNavigation = headers['sec-fetch-dest'] === 'document';
  return LOOPBACK_HOST.test(host) && origin === `http://${host}` && (!isFromOtherSite || isPageNavigation);
}
