import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TabList } from './TabList';

test('has the role that the platform maps to a list of tabs', () => {
  render(<TabList testID="tabs" />);
  const { role, accessibilityRole } = screen.getByTestId('tabs').props;
  expect(role ?? accessibilityRole).toBe(
    Platform.OS === 'ios' ? 'tabbar' : 'tablist',
  );
});

test('keeps a native view as the parent of its tabs', () => {
  render(<TabList testID="tabs" />);
  expect(screen.getByTestId('tabs')).toHaveProp('collapsable', false);
});
