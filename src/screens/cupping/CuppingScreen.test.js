import Slider from '@react-native-community/slider';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { createReviewRecord } from '../../../test/createReviewRecord';
import { press, pressTwice, renderApp, settleApp, typeText } from '../../../test/renderApp';
import { failNextRead, failWrites, readStoredData } from '../../../test/storage';
import { createScores, CUPPING_ATTRIBUTES } from '../../domain/cupping/cuppingScore';

const PATH = '/tools/cupping';

const SESSION = {
  id: 'session-1',
  sampleName: 'Guji natural',
  scores: createScores(8),
  total: 86,
  notes: 'Blueberry',
  createdAt: '2027-01-09T10:00:00.000Z',
};

const LINKED_REVIEW = createReviewRecord({ cuppingSessionId: SESSION.id });

async function slideAll(score) {
  for (const { label } of CUPPING_ATTRIBUTES) {
    const slider = within(screen.getByLabelText(label)).UNSAFE_getByType(Slider);
    fireEvent(slider, 'valueChange', score);
  }
  await settleApp();
}

async function renderHistory(data) {
  await renderApp({ path: PATH, data });
  await press('Past sessions');
}

describe('a new session', () => {
  test('acceptance check 9, cupping save: seven 8s total 86 and are listed after a restart', async () => {
    await renderApp({ path: PATH });

    await slideAll(8);
    await press('Save');
    await renderHistory();

    expect(screen.getByRole('button', { name: 'Untitled sample' })).toHaveTextContent(/86 points/);
  });

  test('shows a running total of 80.75 for seven scores of 7.25', async () => {
    await renderApp({ path: PATH });

    await slideAll(7.25);

    expect(screen.getAllByText('80.75')).toHaveLength(2);
  });

  test('steps a score by a quarter point', async () => {
    await renderApp({ path: PATH });

    await press('Increase body');

    expect(screen.getByLabelText('Body')).toHaveAccessibilityValue({ text: '7.75' });
  });

  test('adjusts a score by a quarter point on a screen reader swipe', async () => {
    await renderApp({ path: PATH });

    const nativeEvent = { actionName: 'decrement' };
    fireEvent(screen.getByLabelText('Body'), 'accessibilityAction', { nativeEvent });

    expect(screen.getByLabelText('Body')).toHaveAccessibilityValue({ text: '7.25' });
  });

  test('clears the form for the next sample after a save', async () => {
    await renderApp({ path: PATH });
    await typeText('Sample name', 'Huila');

    await press('Save');

    expect(screen.getByText(/Huila is saved with 82.5 points/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sample name')).toHaveDisplayValue('');
  });

  test('saves once on a double tap', async () => {
    await renderApp({ path: PATH });

    await pressTwice('Save');
    await press('Saved');

    expect(await readStoredData('cuppingSession')).toHaveLength(1);
  });

  test('disables Save when the name exceeds 80 characters', async () => {
    await renderApp({ path: PATH });

    await typeText('Sample name', 'a'.repeat(81));

    expect(screen.getByText(/Keep it to 80 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('keeps the inputs for a retry when the write fails', async () => {
    await renderApp({ path: PATH });
    await typeText('Sample name', 'Huila');
    const restoreWrites = failWrites('cuppingSession');

    await press('Save');
    expect(screen.getByText(/couldn.t save/)).toBeOnTheScreen();
    restoreWrites();
    await press('Save');

    expect(await readStoredData('cuppingSession')).toMatchObject([{ sampleName: 'Huila' }]);
  });

  test('restores an unsaved draft after a restart', async () => {
    await renderApp({ path: PATH });
    await typeText('Notes', 'Jasmine');

    await renderApp({ path: PATH });

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Jasmine');
  });

  test('keeps the stored draft when it cannot be read', async () => {
    await renderApp({ path: PATH });
    await typeText('Notes', 'Jasmine');
    failNextRead('toolInputs');

    await renderApp({ path: PATH });

    expect((await readStoredData('toolInputs')).cupping.notes).toBe('Jasmine');
  });

  test('clears the draft when the user confirms leaving', async () => {
    await renderApp({ path: PATH });
    await typeText('Notes', 'Jasmine');

    await press('Go back');
    await press('Discard');
    await press('Cupping form');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  });

  test('goes back after a save when it was opened for a review', async () => {
    await renderApp({ path: `${PATH}?isForReview=true` });
    await slideAll(8);

    await press('Save');

    expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
    expect(await readStoredData('cuppingSession')).toMatchObject([{ total: 86 }]);
  });
});

describe('a saved session', () => {
  test('keeps its id and date when edited', async () => {
    await renderHistory({ cuppingSession: [SESSION] });
    await press(/^Guji natural/);

    await press('Increase overall');
    await press('Save');

    expect(await readStoredData('cuppingSession')).toEqual([
      { ...SESSION, scores: { ...SESSION.scores, overall: 8.25 }, total: 86.25 },
    ]);
  });

  test('asks before discarding an edit', async () => {
    await renderApp({ path: `${PATH}?sessionId=session-1`, data: { cuppingSession: [SESSION] } });
    await press('Increase overall');

    await press('Go back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('names its linked reviews before deletion', async () => {
    await renderHistory({ cuppingSession: [SESSION], review: [LINKED_REVIEW] });

    await press('Delete Guji natural');

    expect(screen.getByText(/linked to 1 review\./)).toBeOnTheScreen();
  });

  test('leaves its linked reviews when deleted', async () => {
    await renderHistory({ cuppingSession: [SESSION], review: [LINKED_REVIEW] });

    await press('Delete Guji natural');
    await press('Delete');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
    expect(await readStoredData('review')).toEqual([LINKED_REVIEW]);
  });

  test('shows Not found for an unknown id', async () => {
    await renderApp({ path: `${PATH}?sessionId=unknown` });

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });
});
