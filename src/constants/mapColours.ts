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
    sea: '#111c26',
    land: '#24272c',
    park: '#28342a',
    street: '#383c43',
    border: '#5b5f68',
    name: '#aaabad',
  },
};

export type MapColours = typeof mapColours.light;
