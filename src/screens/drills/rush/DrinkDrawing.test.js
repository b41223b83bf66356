import { render, screen } from '@testing-library/react-native';

import { RUSH_DRINKS } from '../../../domain/rush/menu';
import { DrinkDrawing } from './DrinkDrawing';

test.each(Object.keys(RUSH_DRINKS))('draws the menu drink %s', async (drinkId) => {
  await render(<DrinkDrawing drinkId={drinkId} />);

  expect(screen.toJSON()).not.toBeNull();
});
