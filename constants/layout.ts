/** On a wide screen, the screens, sheets and tabs keep to one centred column. */
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
