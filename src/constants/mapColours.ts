/** Quiet enough that the pins are the only strong colour on a map. */
export const mapColours = {
  light: {
    sea: '#c9e3f1',
    land: '#efefec',
    park: '#dbe9c6',
    street: '#ffffff',
    border: '#b9bbc2',
    name: '#55575c',
  },
  dark: {
    sea: '#1d3040',
    land: '#1a1c20',
    park: '#212d22',
    street: '#2e3137',
    border: '#5b5f68',
    name: '#aaabad',
  },
};

export type MapColours = typeof mapColours.light;
