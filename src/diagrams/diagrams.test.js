import { fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';

import { ServicesContext } from '../context/services';
import { loadDiagram, loadLesson } from '../curriculum/lessons';
import { LESSONS } from '../curriculum/outline';
import { deviceServices } from '../services/deviceServices';

const DIAGRAM_IDS = LESSONS.flatMap((lesson) => loadLesson(lesson.id).diagramIds);
// Enough swipes to cross the whole range of an adjustable control.
const SWIPE_COUNT = 10;

function findByTestId(node, testId) {
  if (node.props?.testID === testId) return node;
  return (node.children ?? []).map((child) => findByTestId(child, testId)).find(Boolean);
}

function takeSnapshot() {
  const tree = screen.toJSON();
  const serialize = (testId) =>
    JSON.stringify(findByTestId(tree, testId), (_, value) => (Number.isNaN(value) ? 'NaN' : value));
  return { drawing: serialize('diagram-drawing'), caption: serialize('diagram-caption') };
}

/** Uses every control as a screen reader does, and returns a snapshot of each state reached. */
function operateControls() {
  const snapshots = [takeSnapshot()];
  for (const role of ['adjustable', 'radio', 'button']) {
    const actionNames =
      role === 'adjustable'
        ? ['increment', 'decrement'].flatMap((name) => Array(SWIPE_COUNT).fill(name))
        : ['press'];
    const controlCount = screen.queryAllByRole(role).length;
    for (let controlIndex = 0; controlIndex < controlCount; controlIndex += 1) {
      for (const actionName of actionNames) {
        // A press can replace the controls, as a choice of reply does.
        const control = screen.queryAllByRole(role)[controlIndex];
        if (!control) break;
        if (actionName === 'press') fireEvent.press(control);
        else fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
        snapshots.push(takeSnapshot());
      }
    }
  }
  return snapshots;
}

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
