/** What the app ships that others made, by licence. Names are not translated. */
export const LICENCES = {
  fonts: {
    'SIL Open Font License 1.1':
      'Playfair Display, Inter, Quicksand, Space Mono, Dancing Script, Oswald',
    'Apache License 2.0': 'Roboto Slab, Material Design Icons (Pictogrammers)',
  },
  software: {
    'MIT License':
      'React, React Native, Expo, React Navigation, Reanimated, Gesture Handler, Bottom Sheet, Reanimated Carousel, React Native Toast, View Shot, Android Widget, Zustand, i18next, date-fns, Superstruct, Papa Parse, unicode-segmenter, fastest-levenshtein, p-limit',
    'Apache License 2.0': 'BudouX',
  },
};
