export const PlaceProvider = ({ children }) => children;
