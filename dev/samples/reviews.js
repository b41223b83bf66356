import { addDays, toLocalDate } from '../../src/domain/dates/localDate';
import { getPastTimestamp } from '../seed';
import { storeSamplePhoto } from './photos';

const REVIEWS = [
  {
    cafe: 'Corner Bar',
    coffee: 'Flat white',
    stars: 5,
    notes:
      'Glossy milk, just warm enough, over a shot like blueberry and cocoa. They weigh every dose, even with a line out the door.',
    photoIds: ['pouring-latte-art'],
    cuppingSessionId: 'cupping-3',
    ageDays: 1,
  },
  {
    cafe: 'Station Kiosk',
    coffee: 'Espresso',
    stars: 4,
    notes: 'Syrupy and sweet, with a clean finish. Good for a four-minute wait.',
    photoIds: [
      'espresso-in-red-cup',
      'barista-at-espresso-machine',
      'croissant-on-wooden-tray',
      'busy-cafe-interior',
    ],
    ageDays: 6,
  },
  {
    cafe: 'The Reading Room',
    coffee: 'Nyeri AA, V60',
    stars: 5,
    notes:
      'Blackcurrant and grapefruit, and sweeter with every minute it cools. Stayed for a second.',
    photoIds: [],
    cuppingSessionId: 'cupping-2',
    ageDays: 19,
  },
  { cafe: 'Harbor Canteen', coffee: 'Cappuccino', stars: 2, notes: '', photoIds: [], ageDays: 40 },
];

const EXAM_REQUESTS = [
  { city: 'Portland', status: 'sent', ageDays: 9 },
  { city: 'Seattle', status: 'draft', ageDays: 2 },
];

async function createReview({ photoIds, ageDays, ...fields }, index, nowMs) {
  const createdAt = getPastTimestamp(nowMs, ageDays);
  const photoPaths = await Promise.all(photoIds.map(storeSamplePhoto));
  return { id: `review-${index + 1}`, ...fields, photoPaths, createdAt, updatedAt: createdAt };
}

function createExamRequest({ ageDays, ...fields }, index, nowMs) {
  const windowFrom = addDays(toLocalDate(nowMs), 21 - ageDays);
  return {
    id: `exam-${index + 1}`,
    name: 'Sample Learner',
    contact: 'learner@example.com',
    windowFrom,
    windowTo: addDays(windowFrom, 14),
    at: getPastTimestamp(nowMs, ageDays),
    ...fields,
  };
}

export async function createReviewSamples(nowMs) {
  return {
    review: await Promise.all(REVIEWS.map((review, index) => createReview(review, index, nowMs))),
    examRequest: EXAM_REQUESTS.map((request, index) => createExamRequest(request, index, nowMs)),
  };
}
