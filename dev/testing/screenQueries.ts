import { screen } from '@testing-library/react-native';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

export function getTab(name: string | RegExp) {
  return screen.getByRole('tab', { name });
}
