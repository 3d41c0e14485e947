export const LayersProvider = ({ children }) => children;
