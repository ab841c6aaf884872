import { PORT_OFFSETS } from '../../apps/mobile/dev/ports';

export const BASE_PORT = Number(process.env.MILEWARD_BASE_PORT ?? 8180);
export const API_URL = `http://127.0.0.1:${BASE_PORT + PORT_OFFSETS.api}`;
export const APP_URL = `http://127.0.0.1:${BASE_PORT + PORT_OFFSETS.app}`;
export const INBOX_URL = `http://127.0.0.1:${BASE_PORT + PORT_OFFSETS.inbox}`;
