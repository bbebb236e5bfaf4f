import { screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { listRowNames, renderFavorites } from '../favorites/renderFavorites';

test('ignores a repeated drop event for a row that no longer exists', async () => {
  const app = await renderFavorites(['A', 'B']);
  const { onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList).props;

  await app.perform(() => onDragEnd({ from: 2, to: 2 }));

  expect(listRowNames()).toEqual(['A', 'B']);
});
