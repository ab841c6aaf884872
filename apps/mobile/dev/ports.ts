/** The development services listen on consecutive ports, so one port gives all the others. */
export const PORT_OFFSETS = { api: 0, app: 1, s3: 2, smtp: 3, inbox: 4 };

/** Returns the API's address, given the `host:port` that serves the app. */
export function getDevApiUrl(appHost: string): string {
  const [hostname, port] = appHost.split(':');
  return `http://${hostname}:${Number(port) - PORT_OFFSETS.app + PORT_OFFSETS.api}`;
}
