// `accent` is for icons, fills and large figures; `accentText` reaches 4.5:1 as small text, and is
// the ground under `onAccent`.
export const PALETTES = {
  light: {
    accent: '#2A82DA',
    accentText: '#1B6DC1',
    onAccent: '#FFFFFF',
    tint: '#E9F2FC',
    text: '#191919',
    muted: '#686868',
    page: '#FFFFFF',
    card: '#F3F5F7',
    raised: '#FFFFFF',
    divider: '#68686833',
    danger: '#B3261E',
    caution: '#7A4B00',
    cautionGround: '#FFF3D6',
    scrim: '#00000070',
  },
  dark: {
    accent: '#F9D65D',
    accentText: '#F9D65D',
    onAccent: '#191919',
    tint: '#332E1B',
    text: '#FFFFFF',
    muted: '#A2A2A2',
    page: '#101010',
    card: '#1A1A1A',
    raised: '#242424',
    divider: '#A2A2A233',
    danger: '#FF9A8F',
    caution: '#FFD08A',
    cautionGround: '#33250F',
    scrim: '#000000A0',
  },
};

/** One entry for each of core's SIZE_STEPS, the same in both themes. */
export const SIZE_COLORS = [
  { ground: '#CFE8DC', ink: '#191919' },
  { ground: '#FBE38E', ink: '#191919' },
  { ground: '#F9B065', ink: '#191919' },
  { ground: '#C93C2B', ink: '#FFFFFF' },
  { ground: '#8B2A9B', ink: '#FFFFFF' },
];
