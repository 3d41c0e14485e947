export const MapViewProvider = ({ children }) => children;
