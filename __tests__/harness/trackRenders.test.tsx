import { render, screen } from '@testing-library/react-native';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { trackRenders } from '../../dev/testing/trackRenders';

function PlainRow({ text }: { text: string }) {
  return <Text>{text}</Text>;
}

const MemoizedRow = memo(PlainRow);

const renderRows = (
  Row: typeof PlainRow | typeof MemoizedRow,
  texts: string[],
) => (
  <View>
    {texts.map((text, index) => (
      <Row key={index} text={text} />
    ))}
  </View>
);

test('counts only the memoized row whose props changed', () => {
  render(renderRows(MemoizedRow, ['A', 'B']));
  const tracker = trackRenders('PlainRow');

  screen.rerender(renderRows(MemoizedRow, ['A', 'C']));

  expect(tracker.countRendered()).toBe(1);
});

test('counts a render that changes no text', () => {
  render(renderRows(PlainRow, ['A', 'B']));
  const tracker = trackRenders('PlainRow');

  screen.rerender(renderRows(PlainRow, ['A', 'B']));

  expect(tracker.countRendered()).toBe(2);
});

test('rejects a name that no mounted component has', () => {
  render(<View />);

  expect(() => trackRenders('PlainRow')).toThrow('"PlainRow"');
});
