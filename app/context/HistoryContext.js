export const HistoryProvider = ({ children }) => children;
