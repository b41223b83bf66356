import { fireEvent, render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { createElement } from 'react';

import { FONT_ASSETS } from '../constants/fonts';
import { ServicesContext } from '../context/services';
import { loadDiagram, loadLesson } from '../curriculum/lessons';
import { LESSONS } from '../curriculum/outline';
import { deviceServices } from '../services/deviceServices';

const DIAGRAM_IDS = LESSONS.flatMap((lesson) => loadLesson(lesson.id).diagramIds);
// Enough swipes to move an adjustable control from either end to its middle.
const SWIPE_COUNT = 5;

function serializeElement(testId) {
  const elements = screen
    .getByTestId(testId)
    .findAll((element) => typeof element.type === 'string');
  const getOwnProps = ({ props: { children, ...props } }) => [
    props,
    [children].flat().filter((child) => typeof child === 'string'),
  ];
  return JSON.stringify(elements.map(getOwnProps), (_, value) =>
    Number.isNaN(value) ? 'NaN' : value
  );
}

function takeSnapshot() {
  return {
    drawing: serializeElement('diagram-drawing'),
    caption: serializeElement('diagram-caption'),
  };
}

function swipeControl(control, actionName) {
  for (let swipeIndex = 0; swipeIndex < SWIPE_COUNT; swipeIndex += 1) {
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
  }
}

/** Uses every control as a screen reader does, and returns a snapshot of each state reached. */
function operateControls() {
  const snapshots = [takeSnapshot()];
  for (const control of screen.queryAllByRole('adjustable')) {
    for (const actionName of ['increment', 'decrement', 'decrement']) {
      swipeControl(control, actionName);
      snapshots.push(takeSnapshot());
    }
  }
  // A press can replace the controls, and Testing Library ignores a press on an unmounted one.
  for (const control of screen.queryAllByRole(/^(radio|button)$/)) {
    fireEvent.press(control);
    snapshots.push(takeSnapshot());
  }
  return snapshots;
}

beforeAll(() => loadAsync(FONT_ASSETS));

const countDistinct = (snapshots, part) =>
  new Set(snapshots.map((snapshot) => snapshot[part])).size;

test.each(DIAGRAM_IDS)('operating %s changes its drawing and its caption', (diagramId) => {
  render(
    <ServicesContext value={deviceServices}>
      {createElement(loadDiagram(diagramId))}
    </ServicesContext>
  );

  const snapshots = operateControls();

  expect(countDistinct(snapshots, 'drawing')).toBeGreaterThan(1);
  expect(countDistinct(snapshots, 'caption')).toBeGreaterThan(1);
  expect(JSON.stringify(snapshots).match(/.{0,80}(NaN|undefined|Infinity).{0,20}/)).toBeNull();
});
