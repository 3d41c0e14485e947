/** The ground of the map: drawn by us in the browser, and given to Google as a style. */
const MAP_COLORS = {
  light: {
    land: '#F6F7F4',
    water: '#D9E6F2',
    road: '#FFFFFF',
    street: '#C0C7CE',
    county: '#DFE3E3',
    state: '#A9B3BC',
    label: '#5B6570',
  },
  dark: {
    land: '#141619',
    water: '#05080D',
    road: '#33363B',
    street: '#4F555E',
    county: '#25282D',
    state: '#565C65',
    label: '#959CA6',
  },
};

export const mapColorsFor = (isDark) => MAP_COLORS[isDark ? 'dark' : 'light'];
