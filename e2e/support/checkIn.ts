import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { addDaysToIsoDate, getIsoDate } from '../../apps/mobile/src/domain/timeZone';
import { pressButton, type Account } from './fixtures';

const CLIP_DIRECTORY = path.join(__dirname, '../../server/dev/clips');

export const FLEET_TIMEZONE = 'America/Los_Angeles';
export const VIDEO_URL_PATTERN = /video\.mp4\?.*X-Amz-Signature=/;

export function getDateDaysAgo(dayCount: number) {
  return addDaysToIsoDate(getIsoDate(Date.now(), FLEET_TIMEZONE), -dayCount);
}

async function uploadClip(url: string, fileName: string, contentType: string) {
  const body = new Uint8Array(await readFile(path.join(CLIP_DIRECTORY, fileName)));
  const response = await fetch(url, {
    method: 'PUT',
    headers: { 'Content-Type': contentType },
    body,
  });
  expect(response.status).toBe(200);
}

/** Uploads the media and then stores an event, as a fleet system does. */
export async function postEvent(
  { fleetApi, driverExternalId }: Account,
  behaviours: string[],
  occurredAt = new Date(),
) {
  const eventPath = `/fleet/drivers/${driverExternalId}/events/event-1`;
  const urls = await (await fleetApi.post(`${eventPath}/upload-urls`)).json();
  await uploadClip(urls.videoUrl, 'day.mp4', 'video/mp4');
  await uploadClip(urls.thumbnailUrl, 'day.jpg', 'image/jpeg');
  await fleetApi.put(eventPath, {
    data: { occurredAt, behaviours, durationSec: 12, lat: 41.68, lon: -92.96, speedMph: 61 },
  });
}

export async function postScores(
  { fleetApi, driverExternalId }: Account,
  scores: { daysAgo: number; score: number }[],
) {
  await fleetApi.put(`/fleet/drivers/${driverExternalId}/scores`, {
    data: {
      scores: scores.map(({ daysAgo, score }) => ({ date: getDateDaysAgo(daysAgo), score })),
    },
  });
}

export async function openPerformance(page: Page) {
  await pressButton(page, /^Check-in/);
  await page.getByRole('tab', { name: 'Performance' }).click();
}
