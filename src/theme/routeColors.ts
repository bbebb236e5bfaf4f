import { getItem } from '../domain/getItem';

/** `fill` carries white text in both themes; `line` is per color scheme. */
export const ROUTE_COLORS = [
  {
    name: 'blue',
    fill: '#1D4ED8',
    line: { light: '#1D4ED8', dark: '#6B9BFF' },
  },
  {
    name: 'teal',
    fill: '#0F766E',
    line: { light: '#0F766E', dark: '#3FC5B7' },
  },
  {
    name: 'purple',
    fill: '#7E22CE',
    line: { light: '#7E22CE', dark: '#C08BF5' },
  },
  {
    name: 'pink',
    fill: '#BE185D',
    line: { light: '#BE185D', dark: '#F47FB0' },
  },
  {
    name: 'slate',
    fill: '#334155',
    line: { light: '#334155', dark: '#B4C2DA' },
  },
  {
    name: 'orange',
    fill: '#C2410C',
    line: { light: '#C2410C', dark: '#FB955C' },
  },
] as const;

export type RouteColor = (typeof ROUTE_COLORS)[number];

/** The feed has no colors, so a stable hash of `routeId` selects one. */
export function getRouteColor(routeId: string): RouteColor {
  let hash = 0;
  for (let index = 0; index < routeId.length; index++) {
    hash = (hash * 31 + routeId.charCodeAt(index)) % 65_521;
  }
  return getItem(ROUTE_COLORS, hash % ROUTE_COLORS.length);
}
