/** The colors of the national radar picture, from each strength in dBZ upward. */
export const ECHO_SCALE = [
  { fromDbz: 5, color: '#5F73A7' },
  { fromDbz: 15, color: '#62BBD8' },
  { fromDbz: 20, color: '#3CD66D' },
  { fromDbz: 25, color: '#0EAF13' },
  { fromDbz: 30, color: '#0A800E' },
  { fromDbz: 40, color: '#FFD800' },
  { fromDbz: 45, color: '#FFA700' },
  { fromDbz: 50, color: '#F10000' },
  { fromDbz: 55, color: '#A30000' },
  { fromDbz: 60, color: '#FF9DFF' },
];
