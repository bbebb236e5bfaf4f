export interface Licence {
  title: string;
  /** The SPDX identifier, as package.json files state it. */
  spdxId: string;
  works: string[];
}

/** Lists every package in the dependencies of package.json; a test compares the two. */
export const LICENCES: Licence[] = [
  {
    title: 'SIL Open Font License 1.1',
    spdxId: 'OFL-1.1',
    works: ['Archivo, by Omnibus-Type', 'Lato, by Łukasz Dziedzic'],
  },
  {
    title: 'Apache License 2.0',
    spdxId: 'Apache-2.0',
    works: [
      'Material Design Icons, by Pictogrammers',
      'react-native-notify-kit',
    ],
  },
  { title: 'BSD 3-Clause License', spdxId: 'BSD-3-Clause', works: ['diff'] },
  {
    title: 'MIT License',
    spdxId: 'MIT',
    works: [
      '@react-native-community/geolocation',
      '@react-native-community/netinfo',
      '@react-native-vector-icons/material-design-icons',
      '@react-navigation/bottom-tabs',
      '@react-navigation/native',
      '@react-navigation/native-stack',
      '@sayem314/react-native-keep-awake',
      '@shopify/flash-list',
      '@tanstack/react-query',
      'axios',
      'linkifyjs',
      'lodash',
      'moment',
      'moment-timezone',
      'p-limit',
      'react',
      'react-error-boundary',
      'react-native',
      'react-native-actions-sheet',
      'react-native-bootsplash',
      'react-native-config',
      'react-native-draggable-flatlist',
      'react-native-edge-to-edge',
      'react-native-flash-message',
      'react-native-gesture-handler',
      'react-native-haptic-feedback',
      'react-native-keyboard-controller',
      'react-native-maps',
      'react-native-mmkv',
      'react-native-nitro-modules',
      'react-native-permissions',
      'react-native-reanimated',
      'react-native-safe-area-context',
      'react-native-screens',
      'react-native-svg',
      'react-native-webview',
      'react-native-worklets',
      'yup',
    ],
  },
];
