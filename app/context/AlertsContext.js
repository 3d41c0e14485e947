export const AlertsProvider = ({ children }) => children;
