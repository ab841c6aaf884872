import { expect, type Page } from '@playwright/test';

import { formatIsoDate } from '../apps/mobile/src/domain/timeZone';
import {
  getDateDaysAgo,
  openPerformance,
  postEvent,
  postScores,
  VIDEO_URL_PATTERN,
} from './support/checkIn';
import { pressButton, signIn, test, type Account } from './support/fixtures';

async function openNewEvent(page: Page, account: Account) {
  await postEvent(account, ['hard_braking']);
  await signIn(page, account);
  await pressButton(page, /^Check-in/);
  await pressButton(page, /New Hard braking/);
}

function getPlaybackTimeSec(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

test(
  'a new account sees "No events yet"',
  { tag: '@acceptance' },
  async ({ page, createAccount }) => {
    await signIn(page, await createAccount(['checkin']));

    await pressButton(page, /^Check-in/);

    await expect(page.getByText('No events yet')).toBeVisible();
  },
);

test(
  'opening an event removes its "New" badge',
  { tag: '@acceptance' },
  async ({ page, createAccount }) => {
    await openNewEvent(page, await createAccount(['checkin']));

    await pressButton(page, 'Back');

    await expect(page.getByRole('button', { name: /Hard braking.*61 mph/ })).toBeVisible();
    await expect(page.getByText('New', { exact: true })).toHaveCount(0);
  },
);

test(
  'the trend spans 90 days, with gaps for the 60 that have no score',
  { tag: '@acceptance' },
  async ({ page, createAccount }) => {
    const account = await createAccount(['checkin']);
    const scores = [0, 35, 70].flatMap((offset) =>
      Array.from({ length: 10 }, (_, index) => ({ daysAgo: offset + index, score: 80 + index })),
    );
    await postScores(account, scores);
    await signIn(page, account);

    await openPerformance(page);

    const chart = page.getByRole('slider', { name: 'scores on 30 of 90 days' });
    await expect(
      chart.getByText(formatIsoDate(getDateDaysAgo(89), 'MMM d'), { exact: true }),
    ).toBeVisible();
    await expect(chart.getByText('Today')).toBeVisible();
    const linePath = await chart.getByTestId('score-line').getAttribute('d');
    const segmentPointCounts = linePath
      ?.match(/M[^M]+/g)
      ?.map((segment) => segment.split('L').length);
    expect(segmentPointCounts).toEqual([10, 10, 10]);
  },
);

test('touching a day with a score of 0 shows that score', async ({ page, createAccount }) => {
  const account = await createAccount(['checkin']);
  await postScores(account, [
    { daysAgo: 40, score: 0 },
    { daysAgo: 0, score: 90 },
  ]);
  await signIn(page, account);
  await openPerformance(page);
  const dot = page.getByRole('slider').getByTestId('score-dot').first();
  await expect(dot).toBeInViewport();

  // The chart, not the dot, receives the pointer event.
  await dot.click({ force: true });

  await expect(page.getByTestId('selected-score')).toHaveText('0');
});

test('a video plays from a signed URL', async ({ page, createAccount }) => {
  await openNewEvent(page, await createAccount(['checkin']));

  await pressButton(page, 'Play video');

  await expect(page.locator('video')).toHaveAttribute('src', VIDEO_URL_PATTERN);
  await expect.poll(() => getPlaybackTimeSec(page)).toBeGreaterThan(0.5);
});

test('a video that failed to load plays after a retry', async ({ page, createAccount }) => {
  await openNewEvent(page, await createAccount(['checkin']));
  await page.route(VIDEO_URL_PATTERN, (route) => route.fulfill({ status: 403 }), { times: 1 });
  await pressButton(page, 'Play video');

  await pressButton(page, 'Video unavailable, retry');

  await expect.poll(() => getPlaybackTimeSec(page)).toBeGreaterThan(0.5);
});

test('an event from the fleet API appears in an open app', async ({ page, createAccount }) => {
  const account = await createAccount(['checkin']);
  await signIn(page, account);
  await pressButton(page, /^Check-in/);
  await expect(page.getByText('No events yet')).toBeVisible();

  await postEvent(account, ['speeding']);

  await expect(page.getByRole('button', { name: /New Speeding/ })).toBeVisible();
  await expect(page.getByText('New driving event')).toBeVisible();
});

test('the fleet system reads the comment of a driver', async ({ page, createAccount }) => {
  const account = await createAccount(['checkin']);
  await openNewEvent(page, account);

  await page.getByLabel('Add a comment').fill('a car cut in');
  await pressButton(page, 'Send comment');

  await expect
    .poll(async () => (await account.fleetApi.get('/fleet/event-comments')).json())
    .toMatchObject([{ eventExternalId: 'event-1', text: 'a car cut in' }]);
});
