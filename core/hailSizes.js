// The objects that the National Weather Service asks spotters to compare hail with.
const EVERYDAY_SIZES = [
  [0.25, 'pea'],
  [0.5, 'mothball'],
  [0.75, 'penny'],
  [0.88, 'nickel'],
  [1, 'quarter'],
  [1.25, 'half dollar'],
  [1.5, 'ping-pong ball'],
  [1.75, 'golf ball'],
  [2, 'hen egg'],
  [2.5, 'tennis ball'],
  [2.75, 'baseball'],
  [3, 'teacup'],
  [4, 'softball'],
  [4.5, 'grapefruit'],
];

/** "golf ball" for 1.75. A size between two objects is "over" the smaller, never rounded up. */
export function everydayName(inches) {
  const reached = EVERYDAY_SIZES.filter(([size]) => size <= inches).at(-1);
  if (!reached) return 'under pea';
  const [size, name] = reached;
  return size === inches ? name : `over ${name}`;
}

/** Where each step of the size colour scale starts, in inches. */
export const SIZE_STEPS = [0, 1, 1.5, 2, 2.75];

export const sizeStep = (inches) => SIZE_STEPS.filter((start) => start <= inches).length - 1;
