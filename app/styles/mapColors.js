/** The ground of the map: drawn by us in the browser, and given to Google as a style. */
const MAP_COLORS = {
  light: {
    land: '#F6F7F4',
    water: '#D9E6F2',
    road: '#FFFFFF',
    county: '#DFE3E3',
    state: '#A9B3BC',
    label: '#5B6570',
  },
  dark: {
    land: '#1B1D20',
    water: '#0B0E13',
    road: '#33363B',
    county: '#2A2D32',
    state: '#565C65',
    label: '#A2A8B0',
  },
};

export const mapColorsFor = (isDark) => MAP_COLORS[isDark ? 'dark' : 'light'];
