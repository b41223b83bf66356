import outline from '../../src/curriculum/generated/outline.json';
import { dragSlider } from '../support/app';
import { defineScreens } from './defineScreens';

const getDiagram = (page) => page.getByTestId('lesson-diagram');

/** Moves the diagram to a second state with its first slider, or else its last choice or button. */
async function operateDiagram(page) {
  const diagram = getDiagram(page);
  await diagram.waitFor();
  const slider = diagram.getByRole('slider').first();
  if ((await slider.count()) === 0) {
    await diagram.getByRole('radio').or(diagram.getByRole('button')).last().click();
    return;
  }
  await slider.scrollIntoViewIfNeeded();
  const { width, height, x, y } = await slider.boundingBox();
  if (width > height * 2) {
    const isNearEnd = Number(await slider.getAttribute('aria-valuenow')) > 60;
    await dragSlider(page, slider, isNearEnd ? 0.35 : 1);
    return;
  }
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(x + 70, y - 40, { steps: 6 });
  await page.mouse.up();
}

defineScreens(
  outline.lessons.flatMap(({ id, moduleId }) => {
    const screen = { path: `/lessons/${id}`, billing: 'yearly', getTarget: getDiagram };
    return [
      { ...screen, name: `diagram-${moduleId}-${id}-1` },
      { ...screen, name: `diagram-${moduleId}-${id}-2`, prepare: operateDiagram },
    ];
  })
);
